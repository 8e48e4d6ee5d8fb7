// Draws the app's icon and splash mark, a needle, a line of stitches and a tick, into assets/.
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./chromium');

const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M690 300 C560 190 250 250 236 470 C230 560 330 640 420 730" stroke="#FCD34D" stroke-width="26" stroke-dasharray="64 46"/>
    <path fill="#fff" fill-rule="evenodd" transform="rotate(33 560 512)"
      d="M560 130 C606 130 612 190 606 270 L574 800 L560 880 L546 800 L514 270 C508 190 514 130 560 130 Z
         M560 176 C540 176 542 290 560 290 C578 290 580 176 560 176 Z"/>
    <path d="M560 700 L640 780 L800 590" stroke="#FCD34D" stroke-width="54"/>
  </g>`;

const PICTURES = {
  icon: `<rect width="1024" height="1024" fill="#0F766E"/>${mark(1)}`,
  // Android crops an adaptive icon to its middle two thirds.
  mark: mark(0.7),
};

(async () => {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, drawing] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
})();
