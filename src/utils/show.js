import { lightFormat } from 'date-fns/lightFormat';
import { GARMENT_PRESETS } from '../constants/garments';
import { dateOf, dayOf } from './days';

export const showCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const showRupees = (t, amount) => t('money.rupees', { amount: showCount(amount) });

export const showBalance = (t, balance) => (balance > 0 ? showRupees(t, balance) : t('money.paid'));

export const showBalanceSentence = (t, balance) =>
  balance > 0 ? t('payment.balance', { amount: showRupees(t, balance) }) : t('payment.settled');

export const showWeekday = (t, day) => t(`calendar.shortWeekdays.${dateOf(day).getDay()}`);

/** "5 Jan", with the year unless it is the year of `today`. */
export function showDay(t, day, today) {
  const [year, month, date] = day.split('-').map(Number);
  const parts = { date, month: t(`calendar.shortMonths.${month - 1}`), year };
  return t(today?.startsWith(year) ? 'calendar.day' : 'calendar.dayWithYear', parts);
}

/** "Wednesday 6 January". */
export function showLongDay(t, day) {
  const date = dateOf(day);
  return t('calendar.longDay', {
    weekday: t(`calendar.weekdays.${date.getDay()}`),
    date: date.getDate(),
    month: t(`calendar.months.${date.getMonth()}`),
  });
}

// Urdu names the part of the day where English says am or pm. Each is four hours long.
const PARTS_OF_DAY = ['night', 'morning', 'morning', 'afternoon', 'evening', 'night'];

/** "5 Jan, 4:05 pm". */
export function showMoment(t, instant, today) {
  return t(`calendar.${PARTS_OF_DAY[Math.floor(new Date(instant).getHours() / 4)]}`, {
    day: showDay(t, dayOf(instant), today),
    time: lightFormat(instant, 'h:mm'),
    half: lightFormat(instant, 'aaa'),
  });
}

export const showGarment = (language, name) =>
  GARMENT_PRESETS.find((preset) => preset.en === name)?.[language] ?? name;

export const showItems = (t, language, { quantity, garmentLabel }) => {
  const garment = showGarment(language, garmentLabel);
  return quantity === 1 ? garment : t('order.items', { quantity, garment });
};

export const showOrderNo = (orderNo) => `#${orderNo}`;

export const showOrderName = (t, { orderNo, customerName }) =>
  t('order.name', { number: showOrderNo(orderNo), customer: customerName });

export const showProblem = (t, problem) =>
  problem && t(`problems.${problem.code}`, problem.details);

/** The lines that tell one copy of a register from another. */
export const showCopyFacts = (t, { workedAt, createdAt, customers, orders }) => [
  showMoment(t, workedAt ?? createdAt),
  t('backup.customers', { number: showCount(customers) }),
  t('backup.orders', { number: showCount(orders) }),
];
