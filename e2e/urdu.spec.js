import { wordsIn } from '../scripts/drive/steps';
import { expect, test } from './fixtures';
import { due, openShop, TODAY } from './shops';

const NOTE = 'بھائی کا نمبر 0321 7654321، دکان 12-B، کف 9 1/4';
const PAIRS = [
  ['0321', '7654321'],
  ['12', 'B'],
  ['9 ', '1/4'],
];

/** Runs in a page: for each pair, whether the first is drawn to the left of the second. */
function standInOrder(element, pairs) {
  const nodes = [];
  for (
    const walker = element.ownerDocument.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    walker.nextNode();
  )
    nodes.push(walker.currentNode);
  const leftOf = (text) => {
    const node = nodes.find(({ data }) => data.includes(text));
    const range = new Range();
    range.setStart(node, node.data.indexOf(text));
    range.setEnd(node, node.data.indexOf(text) + 1);
    return range.getBoundingClientRect().left;
  };
  return pairs.map(([first, second]) => leftOf(first) < leftOf(second));
}

/** A box's own text cannot be measured, so it is set again beside it, in the box's direction. */
async function orderInBox(box) {
  const twin = await box.evaluateHandle((input) => {
    const line = Object.assign(document.createElement('p'), { textContent: input.value });
    line.dir = getComputedStyle(input).direction;
    return document.body.appendChild(line);
  });
  return twin.evaluate(standInOrder, PAIRS);
}

for (const language of ['en', 'ur']) {
  test(`numbers in an Urdu note read as typed, on screen and on the receipt (${language})`, async ({
    user,
    page,
    context,
  }) => {
    const t = wordsIn(language);
    await page.setViewportSize({ width: 700, height: 640 });
    await openShop(user, due(1, TODAY, { notes: NOTE }), { language });
    await user.open('Customer 1');
    expect(await user.text(/^بھائی/).evaluate(standInOrder, PAIRS)).toEqual([true, true, true]);
    await user.printed(t('order.receipt'));
    const sheet = await context.newPage();
    await sheet.setContent(
      (await page.locator('#print-frame').getAttribute('srcdoc')).replace(/@font-face.*/g, ''),
    );
    expect(await sheet.getByText(/^بھائی/).evaluate(standInOrder, PAIRS)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test(`numbers in an Urdu note keep their order while it is typed and corrected (${language})`, async ({
    user,
    page,
  }) => {
    const t = wordsIn(language);
    await openShop(user, due(1, TODAY), { language });
    await user.tap(t('customer.new'));
    const box = page.getByRole('textbox', { name: t('common.notes') });
    await box.pressSequentially(NOTE);
    expect(await orderInBox(box)).toEqual([true, true, true]);

    for (const key of Array('، کف 9 1/4'.length).fill('Backspace')) await box.press(key);
    await user.seeTyped(t('common.notes'), 'بھائی کا نمبر 0321 7654321، دکان 12-B');

    await box.press('Control+Home');
    await page.keyboard.type('کف 9 1/4، ');
    await box.blur();
    await user.seeTyped(t('common.notes'), 'کف 9 1/4، بھائی کا نمبر 0321 7654321، دکان 12-B');
    expect(await orderInBox(box)).toEqual([true, true, true]);
  });
}

test("a sentence takes the app's direction, whatever name it starts with", async ({
  user,
  page,
}) => {
  await openShop(user, due(1, TODAY, { name: 'عائشہ' }));
  await user.tap('Mark done: #1 عائشہ');
  await user.seeButton('Undo');
  expect(
    await page.getByRole('status').evaluate(standInOrder, [
      ['#1', 'عائشہ'],
      ['عائشہ', 'is done'],
    ]),
  ).toEqual([true, true]);
});

test('Urdu is never smaller than 15, and a dialog is all in Urdu and there at once', async ({
  user,
  page,
}) => {
  const t = wordsIn('ur');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openShop(user, due(1, TODAY, { name: 'عائشہ', doneOn: TODAY }), { language: 'ur' });
  await page.evaluate(() => {
    const note = () =>
      (window.faded ||= [...document.querySelectorAll('[data-testid^=modal]')].some(
        (part) => getComputedStyle(part).opacity < 1,
      ));
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await user.tap(`${t('moves.markDelivered')}: #1 عائشہ`);
  await user.seeButton(t('common.cancel'));
  const found = await page.evaluate(() => ({
    faded: window.faded,
    english: [...document.querySelectorAll('[aria-label]')]
      .map(({ ariaLabel }) => ariaLabel)
      .filter((label) => /[a-z]/i.test(label)),
    small: [...document.querySelectorAll('[dir=auto]')].filter(
      (text) => /[ء-ے]/.test(text.textContent) && parseFloat(getComputedStyle(text).fontSize) < 15,
    ).length,
  }));
  expect(found).toEqual({ faded: false, english: [], small: 0 });
});
