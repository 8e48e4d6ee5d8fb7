import { isValid } from 'date-fns/isValid';
import { dateOf } from '../utils/days';
import { readRupees } from './money';
import { readPhotoName } from './photos';
import { Problem, readFields } from './problems';
import { plainText, readChoice, readName, readNotes } from './text';

function readQuantity(typed) {
  const text = plainText(typed);
  if (!/^0*[1-9]\d?$/.test(text)) throw new Problem('quantity');
  return Number(text);
}

function readDay(typed) {
  if (typed === '') throw new Problem('required');
  if (!/^20\d\d-\d\d-\d\d$/.test(typed) || !isValid(dateOf(typed))) throw new Problem('notDate');
  return typed;
}

const readDayFrom = (earlierField, code) => (typed, read) => {
  if (readDay(typed) < read[earlierField]) throw new Problem(code);
  return typed;
};

export const readDayRange = (typed) =>
  readFields({ from: readDay, to: readDayFrom('from', 'rangeBackwards') }, typed);

function readAdvance(typed, { totalPrice }) {
  const advance = readRupees(typed);
  if (advance > totalPrice) throw new Problem('advanceOverTotal');
  return advance;
}

export const readPrice = (typed) =>
  readFields({ totalPrice: readRupees, advancePaid: readAdvance }, typed);

export const readOrder = (typed) =>
  readFields(
    {
      customerId: readChoice,
      garment: readName,
      quantity: readQuantity,
      orderDate: readDay,
      deliveryDate: readDayFrom('orderDate', 'deliveryBeforeOrder'),
      totalPrice: readRupees,
      advancePaid: readAdvance,
      notes: readNotes,
      photoUri: readPhotoName,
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
