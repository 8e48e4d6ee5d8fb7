import { AxeBuilder } from '@axe-core/playwright';
import { wordsIn } from '../scripts/drive/steps';
import { expect, test } from './fixtures';
import { due, openShop, TODAY } from './shops';

const LONG_NAMES = {
  en: 'Sahibzada Muhammad Abdul Rehman Khan Qureshi Naqshbandi Awan',
  ur: 'صاحبزادہ محمد عبدالرحمن خان قریشی نقشبندی اعوان گوجرانوالوی',
};

function extremeOrders(language) {
  const extreme = {
    name: LONG_NAMES[language],
    garment: 'Waistcoat suit',
    quantity: 99,
    price: 10_000_000,
    advance: 0,
  };
  const foreign = { ...extreme, name: LONG_NAMES[language === 'ur' ? 'en' : 'ur'] };
  return [
    ...due(1, TODAY, extreme),
    ...due(1, '2026-01-01', foreign),
    ...due(1, TODAY, { ...extreme, advance: 5_000_000, doneOn: '2027-01-01' }),
  ];
}

/** Runs in the page: text that is cut, leaves the screen or lies on other text, and small buttons. */
function layoutFaults() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(isShown).map((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    // Nastaliq's box is taller than its place, by its negative margin.
    const spare = -parseFloat(getComputedStyle(element).marginTop);
    return { element, left, right, top: top + spare, bottom: bottom - spare };
  });
  const overlap = (a, b) =>
    a !== b &&
    a.left < b.right - 1 &&
    b.left < a.right - 1 &&
    a.top < b.bottom - 1 &&
    b.top < a.bottom - 1;
  const isBad = (box) =>
    box.left < 0 ||
    box.right > innerWidth ||
    box.element.scrollWidth > box.element.clientWidth + 1 ||
    texts.some((other) => overlap(box, other));
  const small = [...document.querySelectorAll('button')].filter(
    (button) => isShown(button) && button.offsetHeight < 48,
  );
  return [...texts.filter(isBad).map((box) => box.element), ...small].map(
    (element) => element.textContent,
  );
}

/** Browsers have no text-size setting to emulate, so every style rule is scaled instead. */
function enlargeText(factor) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px'))
        style[property] = `${parseFloat(style[property]) * factor}px`;
    }
  }
}

for (const language of ['en', 'ur']) {
  const t = wordsIn(language);

  test(`axe finds nothing on any screen (${language})`, async ({ user, page }) => {
    const scan = async () =>
      expect(
        (await new AxeBuilder({ page }).analyze()).violations.map(({ id, nodes }) => [
          id,
          nodes[0].html,
        ]),
      ).toEqual([]);
    await page.setViewportSize({ width: 360, height: 1000 });
    await openShop(
      user,
      [...due(2, TODAY), ...due(1, '2027-01-02'), ...due(1, TODAY, { doneOn: TODAY })],
      { language },
    );
    await scan();
    await user.tap(`${t('moves.markDone')}: #1 Customer 1`);
    await user.seeButton(`${t('moves.markDelivered')}: #1 Customer 1`);
    await scan();
    await user.open('Customer 4');
    await user.see(t('timeline.done'));
    await scan();
    await user.tap(t('moves.markDelivered'));
    await scan();
    await user.tap(t('common.cancel'));
    for (const screen of ['orders.title', 'customers.title', 'order.new', 'settings.title']) {
      await user.tap(t('common.back'));
      await user.tap(t(screen));
      await page.waitForTimeout(300);
      await scan();
    }
  });

  for (const [width, textSize] of [
    [320, 1],
    [360, 1],
    [390, 1],
    [320, 1.3],
  ]) {
    test(`nothing is clipped or overlaps at ${width} wide, text at ${textSize} (${language})`, async ({
      user,
      page,
    }, info) => {
      // Tall enough that nothing is scrolled under the band or the footer.
      await page.setViewportSize({ width, height: 2000 });
      await openShop(user, extremeOrders(language), { language, name: LONG_NAMES[language] });
      await page.evaluate(enlargeText, textSize);
      const check = async (name) => {
        await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
        await page.screenshot({ path: info.outputPath(`${name}.png`) });
      };
      await check('dashboard');
      await user.open('#3');
      await user.see(t('timeline.done'));
      await check('order');
      await user.tap(t('common.back'));
      await user.tap(t('orders.title'));
      await user.see(t('status.done'));
      await check('orders');
    });
  }
}
