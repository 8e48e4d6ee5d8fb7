import { faces, palette } from '../../constants/theme';
import { isRightToLeft } from '../../utils/script';
import { html, trusted } from './html';

const styleSheet = (fonts) => `
  @font-face { font-family: Latin; src: url(${fonts[faces.regular]}); }
  @font-face { font-family: Latin; font-weight: bold; src: url(${fonts[faces.bold]}); }
  @font-face { font-family: Urdu; font-weight: 100 900; size-adjust: 112%; src: url(${fonts[faces.urdu]}); }
  @page { size: A4; margin: 12mm; }
  body { margin: 0; font: 10px/22px Latin, Urdu; color: ${palette.ink}; overflow-wrap: anywhere; }
  header { border-bottom: 2px solid ${palette.brand}; padding: 6px 4px; margin-bottom: 6px; }
  h1 { margin: 0; font-size: 18px; line-height: 44px; color: ${palette.brand}; }
  h2 { margin: 4px; font-size: 12px; line-height: 30px; }
  p { margin: 0; }
  section + section { break-before: page; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 3px 4px; text-align: start; border-bottom: 1px solid ${palette.line}; }
  thead th { border-bottom: 1px solid ${palette.ink}; }
  tfoot { font-weight: bold; }
  .short { white-space: nowrap; }
  .amount { text-align: right; }
  .receipt { font-size: 14px; line-height: 34px; }
  .receipt th { width: 30%; }
  .notes { white-space: pre-wrap; }
`;

export const phoneHtml = (phone) => html`<bdi dir="ltr">${phone}</bdi>`;

export const shopHeader = ({ name, address, phone }) =>
  html`<header>
    <h1><bdi>${name}</bdi></h1>
    <p><bdi>${address}</bdi> ${address && phone ? '·' : ''} ${phoneHtml(phone)}</p>
  </header>`;

export const documentHtml = ({ language, fonts, title }, body) =>
  html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trusted(`<style>${styleSheet(fonts)}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
