import { faces, palette } from '../../constants/theme';
import { isRightToLeft } from '../../utils/script';
import { html, trusted } from './html';

/** In millimetres. A slip is read on a phone without zooming, and prints small. */
export const PAPERS = {
  sheet: { width: 210, height: 297, margin: 12 },
  slip: { width: 105, height: 148, margin: 6 },
};

const styleSheet = (fonts, { width, height, margin }) => `
  @font-face { font-family: Latin; src: url(${fonts[faces.regular]}); }
  @font-face { font-family: Latin; font-weight: bold; src: url(${fonts[faces.bold]}); }
  @font-face { font-family: Urdu; font-weight: 100 900; size-adjust: 112%; src: url(${fonts[faces.urdu]}); }
  @page { size: ${width}mm ${height}mm; margin: ${margin}mm; }
  body { margin: 0; font: 10px/22px Latin, Urdu; color: ${palette.ink}; overflow-wrap: anywhere; }
  header { border-bottom: 2px solid ${palette.brand}; padding: 6px 4px; margin-bottom: 6px; }
  h1 { margin: 0; font-size: 18px; line-height: 44px; color: ${palette.brand}; }
  h2 { margin: 4px; font-size: 12px; line-height: 30px; }
  p { margin: 0; }
  section + section { break-before: page; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, img { break-inside: avoid; }
  th, td { padding: 3px 4px; text-align: start; border-bottom: 1px solid ${palette.line}; }
  thead th { border-bottom: 1px solid ${palette.ink}; }
  tfoot, .sum { font-weight: bold; }
  .short { white-space: nowrap; }
  .amount { text-align: right; }
  .lines { white-space: pre-line; }

  .slip { font-size: 13px; line-height: 20px; padding: 0 4px; }
  [dir=rtl] .slip { line-height: 27px; }
  .slip header { padding: 0 0 4px; font-size: 11px; }
  .slip h1 { line-height: 34px; }
  .slip table { table-layout: auto; margin: 4px 0; }
  .slip td { padding: 1px 0; }
  .slip td.short { text-align: end; padding-inline-start: 8px; }
  .ends { display: flex; flex-wrap: wrap; column-gap: 12px; justify-content: space-between; align-items: center; }
  .large { font-size: 26px; line-height: 38px; font-weight: bold; }
  .medium { font-size: 16px; line-height: 32px; font-weight: bold; }
  .grid { display: grid; grid-template-columns: repeat(3, 1fr); text-align: center; border-top: 2px solid; margin: 4px 0; }
  .grid div { border-bottom: 1px solid ${palette.line}; padding-top: 4px; break-inside: avoid; }
  .grid .large { font-size: 22px; line-height: 30px; }
  img { display: block; max-width: 100%; max-height: 120mm; margin: 6px auto 0; }
`;

export const phoneHtml = (phone) => html`<bdi dir="ltr">${phone}</bdi>`;

/** What the tailor typed, in its own direction and with its line breaks. */
export const typedHtml = (text) => html`<bdi class="lines">${text}</bdi>`;

export const shopHeader = ({ name, address, phone }) =>
  html`<header>
    <h1>${typedHtml(name)}</h1>
    <p>${typedHtml(address)} ${address && phone ? '·' : ''} ${phoneHtml(phone)}</p>
  </header>`;

export const documentHtml = ({ language, fonts, title, paper }, body) =>
  html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trusted(`<style>${styleSheet(fonts, paper)}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
