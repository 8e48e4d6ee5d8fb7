import { dayOf, daysBetween } from '../utils/days';

const REMINDER_DAYS = 7;

/** Work dated in the future was done with a wrong clock, so nobody knows how old it is. */
export function needsBackup({ notBackedUpSince, today }, folder) {
  if (notBackedUpSince === null) return false;
  const days = daysBetween(dayOf(notBackedUpSince), today);
  return days >= REMINDER_DAYS || days < 0 || Boolean(folder?.hasFailed);
}
