import { lightFormat } from 'date-fns/lightFormat';
import { AS_TYPED, GARMENT_PRESETS } from '../constants/garments';
import { dateOf, dayOf } from './days';

export const showCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const showRupees = (t, amount) =>
  t(amount < 0 ? 'money.rupeesOut' : 'money.rupees', { amount: showCount(Math.abs(amount)) });

export const showList = (t, items) => items.join(t('common.listSeparator'));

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
  GARMENT_PRESETS.find((preset) => preset.en === name)?.[language] ?? name.replace(AS_TYPED, '');

/** "January 2027", from yyyy-MM. */
export const showMonth = (t, month) =>
  `${t(`calendar.months.${Number(month.slice(5)) - 1}`)} ${month.slice(0, 4)}`;

export const showItems = (t, language, { quantity, garmentLabel }) => {
  const garment = showGarment(language, garmentLabel);
  return quantity === 1 ? garment : t('order.items', { quantity, garment });
};

export const showOrderNo = (orderNo) => `#${orderNo}`;

export const showOrderNos = (t, orderNos) => showList(t, orderNos.map(showOrderNo));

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

/** "Sat, 9 Jan". */
export const showWeekdayAndDay = (t, day, today) =>
  t('calendar.withWeekday', { weekday: showWeekday(t, day), day: showDay(t, day, today) });

/** Who paid a sum of Accounts, and for which orders. */
export const showPayer = (t, { names }) => showList(t, names) || t('accounts.deletedOrder');

/** "#12 2 × Frock". */
export const showOrderLine = (t, language, order) =>
  t('order.line', { number: showOrderNo(order.orderNo), items: showItems(t, language, order) });
