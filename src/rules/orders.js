import { isValid } from 'date-fns/isValid';
import { sumOf } from '../utils/collections';
import { dateOf } from '../utils/days';
import { isSame } from '../utils/paths';
import { findGarment } from './garments';
import { hasPrice, parseRupees } from './money';
import { parsePhotoName } from './photos';
import { orNull, parseEach, parseFields, Problem } from './problems';
import { parseChoice, parseName, parseNotes, plainText } from './text';

export const MAX_QUANTITY = 99;
export const FIRST_DAY = '2000-01-01';
export const LAST_DAY = '2099-12-31';

export const countBetween = (least, most) => (typed) => {
  const text = plainText(typed);
  if (!/^\d+$/.test(text) || text < least || text > most)
    throw new Problem('count', { least, most });
  return Number(text);
};

const parseQuantity = countBetween(1, MAX_QUANTITY);

function parseDay(typed) {
  if (typed === '') throw new Problem('chooseDay');
  if (
    !/^\d{4}-\d\d-\d\d$/.test(typed) ||
    typed < FIRST_DAY ||
    typed > LAST_DAY ||
    !isValid(dateOf(typed))
  )
    throw new Problem('notDate');
  return typed;
}

const dayFrom = (earlierField, code) => (typed, parsed) => {
  if (parseDay(typed) < parsed[earlierField]) throw new Problem(code);
  return typed;
};

export const parseDayRange = (typed) =>
  parseFields({ from: parseDay, to: dayFrom('from', 'rangeBackwards') }, typed);

const DATES = { orderDate: parseDay, deliveryDate: dayFrom('orderDate', 'deliveryBeforeOrder') };

export const parseDates = (typed) => parseFields(DATES, typed);

const parseLine = (typed) => ({
  ...typed,
  ...parseFields(
    {
      garment: parseName,
      quantity: parseQuantity,
      price: parseRupees,
      notes: parseNotes,
      photoUri: parsePhotoName,
    },
    typed,
  ),
});

/**
 * An order form: one customer, two dates and one advance for all its `lines`. An `unchangedAdvance`
 * may be above a lowered total, which then asks about a refund.
 */
export const parseSlip = (typed, { today, unchangedAdvance }) =>
  parseFields(
    {
      customerId: parseChoice,
      lines: parseEach(parseLine),
      ...DATES,
      advance(text, { lines }) {
        const advance = parseRupees(text);
        if (lines && advance > sumOf(lines, (line) => line.price) && advance !== unchangedAdvance)
          throw new Problem('advanceOverTotal');
        return advance;
      },
    },
    { ...typed, orderDate: typed.orderDate ?? today },
  );

/** A line's price as text: what was typed, or until then the garment's last rate for its quantity. */
export function priceOf(line, garmentTypes) {
  if (line.price !== null) return line.price;
  const { lastPrice, lastQuantity } = findGarment(garmentTypes, line.garment) ?? {};
  const quantity = orNull(() => parseQuantity(line.quantity));
  return lastPrice && quantity ? String(Math.round((lastPrice * quantity) / lastQuantity)) : '';
}

export const piecesLeft = ({ quantity, piecesTaken }) => quantity - piecesTaken;

/** Orders as they stand for a hand-over: `lines` may give each a price and the pieces taken. */
export const parseHandOver = (orders, typed) =>
  parseFields(
    {
      lines: parseEach((line, index) => {
        const order = orders[index];
        const { pieces, price } = parseFields(
          { pieces: countBetween(1, piecesLeft(order)), price: parseRupees },
          { pieces: piecesLeft(order), ...line },
        );
        return { ...order, pieces, totalPrice: hasPrice(order) ? order.totalPrice : price };
      }),
    },
    typed,
  ).lines;

const SHOWN_WITH_VALUES = [
  'customerId',
  'garmentLabel',
  'quantity',
  'piecesTaken',
  'orderDate',
  'deliveryDate',
  'totalPrice',
  'advance',
  'status',
];
const SHOWN_BY_NAME = ['notes', 'photoUri', 'measurementSnapshot', 'styles'];

/** What an edit changed, as data that the timeline can word in either language. It holds no name. */
export function changesBetween(before, after) {
  const differs = (field) => field in after && !isSame(before[field], after[field]);
  return [
    ...SHOWN_WITH_VALUES.filter(differs).map((field) => ({
      field,
      from: before[field],
      to: after[field],
    })),
    ...SHOWN_BY_NAME.filter(differs).map((field) => ({ field })),
  ];
}
