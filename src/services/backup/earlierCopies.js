import { dayOf } from '../../utils/days';
import { paced } from '../../utils/pacing';
import { deleteCopy, listCards, shelveCopy } from './copyShelf';
import { holdsSameWork, summaryOf } from './summary';
import { writeBackup } from './writeBackup';

const KEPT_DAYS = 3;
const REFRESH_MS = 15 * 60_000;

/** The copies that can be brought back, newest first. */
export const listEarlierCopies = async () => (await listCards()).filter((card) => card.summary);

/**
 * One copy for each of the last days of work, and the last one before each deleted customer too.
 * What a restore replaced may exist nowhere else, and so goes only when the tailor deletes it.
 */
function outdated(cards) {
  const daily = cards.filter((card) => card.reason === 'daily');
  const dayWorked = (card) => dayOf(card.summary.workedAt);
  const stage = (card) => `${dayWorked(card)} ${card.summary.customersDeleted}`;
  const days = [...new Set(daily.map(dayWorked))].slice(0, KEPT_DAYS);
  const stages = daily.map(stage);
  return [
    ...daily.filter(
      (card, index) => !days.includes(dayWorked(card)) || stages.indexOf(stage(card)) < index,
    ),
    ...cards.filter((card) => card.reason === 'upgrade').slice(1),
  ];
}

/** Copies the records. `reason` is daily, upgrade or restore, and only the last keeps its photos. */
export async function keepCopy(register, reason, onProgress) {
  await shelveCopy(reason, async (place) => {
    const options = { isFull: false, onProgress: paced(onProgress) };
    const { summary, photoNames } = await writeBackup(register, place, options);
    return { summary, keptPhotos: reason === 'restore' ? photoNames : [] };
  });
  for (const card of outdated(await listCards())) await deleteCopy(card);
}

export async function keepDailyCopy(register, onProgress) {
  const current = await register.query(summaryOf);
  const last = (await listCards()).find((card) => card.reason === 'daily')?.summary;
  const isFresh =
    last &&
    (holdsSameWork(last, current) || Math.abs(register.now() - last.createdAt) < REFRESH_MS);
  if (!isFresh) await keepCopy(register, 'daily', onProgress);
}
