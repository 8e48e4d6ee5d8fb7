import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The device's local day, as yyyy-MM-dd. UTC would be yesterday until 05:00 in Pakistan. */
export const dayOf = (instant) => lightFormat(instant, 'yyyy-MM-dd');

export const dateOf = (day) => parseISO(day);

export const shiftDay = (day, count) => dayOf(addDays(dateOf(day), count));

export const daysBetween = (from, to) => differenceInCalendarDays(dateOf(to), dateOf(from));

/** yyyy-MM. */
export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, count) => monthOf(dayOf(addMonths(dateOf(`${month}-01`), count)));
