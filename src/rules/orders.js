import { isValid } from 'date-fns/isValid';
import { dateOf } from '../utils/days';
import { parseRupees } from './money';
import { parsePhotoName } from './photos';
import { parseFields, Problem } from './problems';
import { parseChoice, parseName, parseNotes, plainText } from './text';

function parseQuantity(typed) {
  const text = plainText(typed);
  if (!/^0*[1-9]\d?$/.test(text)) throw new Problem('quantity');
  return Number(text);
}

function parseDay(typed) {
  if (typed === '') throw new Problem('required');
  if (!/^20\d\d-\d\d-\d\d$/.test(typed) || !isValid(dateOf(typed))) throw new Problem('notDate');
  return typed;
}

const parseDayFrom = (earlierField, code) => (typed, parsed) => {
  if (parseDay(typed) < parsed[earlierField]) throw new Problem(code);
  return typed;
};

export const parseDayRange = (typed) =>
  parseFields({ from: parseDay, to: parseDayFrom('from', 'rangeBackwards') }, typed);

function parseAdvance(typed, { totalPrice }) {
  const advance = parseRupees(typed);
  if (advance > totalPrice) throw new Problem('advanceOverTotal');
  return advance;
}

export const parsePrice = (typed) =>
  parseFields({ totalPrice: parseRupees, advancePaid: parseAdvance }, typed);

export const parseOrder = (typed) =>
  parseFields(
    {
      customerId: parseChoice,
      garment: parseName,
      quantity: parseQuantity,
      orderDate: parseDay,
      deliveryDate: parseDayFrom('orderDate', 'deliveryBeforeOrder'),
      totalPrice: parseRupees,
      advancePaid: parseAdvance,
      notes: parseNotes,
      photoUri: parsePhotoName,
    },
    typed,
  );

const SHOWN_WITH_VALUES = [
  'garmentLabel',
  'quantity',
  'orderDate',
  'deliveryDate',
  'totalPrice',
  'advancePaid',
  'status',
];
const SHOWN_BY_NAME = ['notes', 'photoUri', 'measurementSnapshot'];

/** What an edit changed, as data that the timeline can word in either language. */
export function changesBetween(before, after) {
  const differs = (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  const withValues = (field) => ({ field, from: before[field], to: after[field] });
  return [
    ...(differs('customerId') ? [withValues('customerName')] : []),
    ...SHOWN_WITH_VALUES.filter(differs).map(withValues),
    ...SHOWN_BY_NAME.filter(differs).map((field) => ({ field })),
  ];
}
