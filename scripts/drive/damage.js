import fs from 'node:fs';

export const PAGE_BYTES = 4096;

export function zeroPage(file, number) {
  const start = number * PAGE_BYTES;
  fs.writeFileSync(file, fs.readFileSync(file).fill(0, start, start + PAGE_BYTES));
}

/** Resolves to whichever of these texts the page shows first. */
async function firstOf(user, ...texts) {
  const anyText = texts.map(user.text).reduce((either, next) => either.or(next));
  await anyText.first().waitFor();
  for (const text of texts) if (await user.text(text).count()) return text;
  return firstOf(user, ...texts);
}

const HOME = /^Due today$/;
const DAMAGED = /^The register is damaged/;
const MADE = /^Did you send the file/;

async function bringBackCopy(user) {
  await user.tap("A day's work");
  await user.see('Restore this data?');
  await user.tap('Restore');
  await firstOf(user, HOME, 'The backup is restored');
  await user.page.reload();
}

/**
 * Does what the screens of a damaged register suggest, in a browser, until a backup is made.
 * Resolves to that file, and to the `way` that led there.
 */
export async function backUpThroughDamage(user, way = 'mended by Back up') {
  if ((await firstOf(user, DAMAGED, HOME)) === DAMAGED) {
    if (await user.text('Put it right').count()) await user.tap('Put it right');
    await user.tap('Repair');
    if ((await firstOf(user, /^It could not be repaired/, HOME)) === HOME)
      return backUpThroughDamage(user, 'mended by Repair');
    await user.tap('Close');
  } else {
    await user.tap('Settings');
    const downloading = user.page.waitForEvent('download').catch(() => {});
    await user.tap('Back up');
    if ((await firstOf(user, DAMAGED, MADE)) === MADE)
      return { way, backup: await (await downloading).path() };
    await user.tap('Close');
    await user.tap('Bring back earlier data');
  }
  await bringBackCopy(user);
  return backUpThroughDamage(user, 'brought back from a copy');
}
