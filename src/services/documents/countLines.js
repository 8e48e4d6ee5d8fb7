// In ems, and on the wide side: a guess that is too small would push a row onto a page of its own.
const SIGN_WIDTHS = [
  [/[ .,'()Ifijlrt-]/, 0.42],
  [/[MWmw@%]/, 1.15],
  [/[A-Z#&]/, 0.85],
  [/[!-~×·]/, 0.69],
  [/[\u0600-\u06FF]/, 0.65],
  [/[\u2066-\u2069]/, 0],
  [/[^]/, 1.3],
];

const widthOf = (text) =>
  [...text].reduce((sum, sign) => sum + SIGN_WIDTHS.find(([kind]) => kind.test(sign))[1], 0);

/** How many lines a text takes in a box `room` ems wide, as printed with the app's fonts. */
export function countLines(text, room) {
  let lines = 1;
  let used = 0;
  for (const word of text.split(/\s+/)) {
    const width = widthOf(word);
    if (used > 0 && used + width > room) {
      lines += 1;
      used = 0;
    }
    if (width > room) {
      // A word that is broken leaves up to one sign's room unused on each line.
      lines += Math.floor(width / (room - 1));
      used = room;
    } else used += width + widthOf(' ');
  }
  return lines;
}
