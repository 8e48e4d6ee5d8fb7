import { AxeBuilder } from '@axe-core/playwright';
import { wordsIn } from '../scripts/drive/steps';
import { showGarment } from '../src/utils/show';
import { expect, test } from './fixtures';
import { extremeShop, startTourShop, tour, usualShop } from './tour';

/** Runs in the page: text that is cut, leaves the screen or lies on other text, and small buttons. */
function layoutFaults() {
  const top = document.querySelector('[role=dialog]') ?? document;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [role=status]');
  const texts = [...top.querySelectorAll('div[dir=auto], h1, h2')]
    .filter(isShown)
    .map((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      // A box can be larger than its place, by its negative margins.
      const [tall, wide] = ['marginTop', 'marginLeft'].map((side) =>
        Math.max(0, -parseFloat(getComputedStyle(element)[side])),
      );
      return {
        element,
        left: left + wide,
        right: right - wide,
        top: top + tall,
        bottom: bottom - tall,
      };
    });
  const overlap = (a, b) =>
    a !== b &&
    a.left < b.right - 1 &&
    b.left < a.right - 1 &&
    a.top < b.bottom - 1 &&
    b.top < a.bottom - 1;
  const scrollsSideways = (element) =>
    getComputedStyle(element.closest('[role=radiogroup]') ?? element).overflowX === 'auto';
  const isBad = (box) =>
    ((box.left < 0 || box.right > innerWidth) && !scrollsSideways(box.element)) ||
    box.element.scrollWidth > box.element.clientWidth + 1 ||
    texts.some((other) => overlap(box, other));
  const small = [...top.querySelectorAll('button')].filter(
    (button) => isShown(button) && button.offsetHeight < 48,
  );
  return [...texts.filter(isBad).map((box) => box.element), ...small].map(
    (element) => element.textContent,
  );
}

/** Browsers have no text-size setting to emulate, so every style rule is scaled instead, once. */
function enlargeText(factor) {
  window.enlarged ??= new Set();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (window.enlarged.has(rule)) continue;
    window.enlarged.add(rule);
    for (const property of ['fontSize', 'lineHeight']) {
      if (rule.style?.[property]?.endsWith('px'))
        rule.style[property] = `${parseFloat(rule.style[property]) * factor}px`;
    }
  }
}

/** Runs in the page. */
function countBoxesAboveKeypad() {
  const keypad = document.querySelector('button[aria-label="1"]').getBoundingClientRect();
  return [...document.querySelectorAll('input[inputmode=none]')].filter(
    (box) => box.getBoundingClientRect().bottom <= keypad.top,
  ).length;
}

for (const language of ['en', 'ur']) {
  test(`axe finds nothing on any screen or dialog, and nine boxes show over the keypad (${language})`, async ({
    user,
    page,
  }) => {
    test.slow();
    await tour(user, usualShop(language), async (name) => {
      // In one frame, since the app has no other.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => [id, nodes[0].html]),
          name,
        )
        .toEqual([]);
      if (name === 'measurements')
        expect(await page.evaluate(countBoxesAboveKeypad)).toBeGreaterThanOrEqual(9);
    });
  });

  test(`one suit for a customer measured last year has its days in view (${language})`, async ({
    user,
    page,
  }) => {
    const t = wordsIn(language);
    const shop = usualShop(language);
    await startTourShop(user, shop);
    await user.tap(t('order.new'));
    await user.seeButton(t('common.save'));
    await user.open(shop.name);
    await user.choose(showGarment(language, 'Shalwar kameez'));
    await user.seeButton(/20.*2026/);
    const days = page.getByRole('radiogroup', { name: t('order.deliveryDate') });
    await expect(days.getByRole('radio').first()).toBeInViewport({ ratio: 1 });
  });

  for (const [textSize, widths] of [
    [1, [320, 360, 390]],
    [1.3, [320]],
  ]) {
    test(`nothing is clipped or overlaps at ${widths} wide, text at ${textSize} (${language})`, async ({
      user,
      page,
    }) => {
      await tour(user, extremeShop(language), async (name) => {
        await page.evaluate(enlargeText, textSize);
        for (const width of widths) {
          // Tall enough that nothing is scrolled under the band or the footer.
          await page.setViewportSize({ width, height: 4000 });
          await expect
            .configure({ soft: true, timeout: 2000 })
            .poll(() => page.evaluate(layoutFaults), `${name} at ${width}`)
            .toEqual([]);
        }
      });
    });
  }
}
