import { BODY_FIELDS, FIELD_RANGES } from '../constants/garments';
import { mapValues, pick } from '../utils/collections';
import { EIGHTHS, showMeasurement } from '../utils/showMeasurements';
import { orNull, parseFields, Problem } from './problems';
import { isBlank, oneOf, parseNotes, plainText } from './text';

export const UNITS = ['in', 'cm'];

const CM_PER_INCH = 2.54;
const LIMITS = { in: 200, cm: 508 };
const UNIT_SIGNS = { in: / ?(?:["”″]|''|in|inch|inches|انچ)$/i, cm: / ?cm$/i };

/** The number, and whether it was written as a fraction. */
function numberFrom(text) {
  const spelled = text.replace(/ ?([¼½¾⅛⅜⅝⅞])/, (_, sign) => ` ${EIGHTHS.indexOf(sign)}/8`).trim();
  const [, whole = 0, top, bottom] = spelled.match(/^(?:(\d+)[ -])?(\d)[/⁄](\d)$/) ?? [];
  if (Number(top) < Number(bottom)) return [Number(whole) + top / bottom, true];
  // A comma before three digits could as well mark thousands, so it is not read as a point.
  const decimal = text.replace(/٫|[,،](?!\d{3})/, '.');
  if (!/^-?(?:\d+\.?\d*|\.\d+)$/.test(decimal)) throw new Problem('notMeasurement');
  return [Number(decimal), false];
}

const toOneDecimal = (value) => Math.round(value * 10) / 10;

export function parseMeasurement(typed, unit) {
  const [value, isFraction] = numberFrom(plainText(typed).replace(UNIT_SIGNS[unit], ''));
  if (value <= 0) throw new Problem('aboveZero');
  if (value > LIMITS[unit]) throw new Problem('atMost', { limit: LIMITS[unit] });
  if (toOneDecimal(value) === value) return value;
  // Eighths are exact in binary, so they are stored as plain numbers.
  const isEighths = unit === 'in' && Number.isInteger(value * 8);
  if (isEighths && isFraction) return value;
  throw new Problem('oneDecimal', isEighths ? { fraction: showMeasurement(value, unit) } : {});
}

/** Null for text that is no valid measurement. */
const valueOf = (typed, unit) => orNull(() => parseMeasurement(typed, unit));

function parseValues(typed, unit) {
  const filled = Object.keys(typed)
    .filter((field) => !isBlank(typed[field]))
    .sort();
  if (filled.length === 0) throw new Problem('fillOne');
  return parseFields(
    Object.fromEntries(filled.map((field) => [field, (text) => parseMeasurement(text, unit)])),
    typed,
  );
}

export const parseNumbers = (typed) =>
  parseFields(
    {
      unit: oneOf(UNITS),
      values: (values, { unit }) => parseValues(values, unit),
      notes: parseNotes,
    },
    typed,
  );

/** A set, a version or an order's copy, as the text of a form. */
export const typedFromSet = ({ unit, values, notes }) => ({
  unit,
  values: mapValues(values, (value) => showMeasurement(value, unit)),
  notes: notes ?? '',
});

const convert = (value, from, to) =>
  from === to ? value : toOneDecimal(to === 'cm' ? value * CM_PER_INCH : value / CM_PER_INCH);

/** The typed numbers in the other unit. Text that is no valid measurement stays as typed. */
export const convertTyped = ({ unit, values }, toUnit) => ({
  unit: toUnit,
  values: mapValues(values, (text) => {
    const value = valueOf(text, unit);
    return value === null ? text : showMeasurement(convert(value, unit, toUnit), toUnit);
  }),
});

/** Why a typed number deserves a second look, or null. `saved` is last time's set, if there is one. */
export function doubtAbout(field, text, unit, saved) {
  const value = valueOf(text, unit);
  if (value === null) return null;
  const inches = convert(value, unit, 'in');
  const last = saved?.values[field] && convert(saved.values[field], saved.unit, 'in');
  if (last && Math.abs(inches - last) > Math.max(2, last / 10))
    return {
      code: 'farFromLast',
      last: showMeasurement(convert(saved.values[field], saved.unit, unit), unit),
    };
  const [least, most] = FIELD_RANGES[field] ?? [];
  return inches < least || inches > most ? { code: 'unusual' } : null;
}

/** The body measurements among `fields`, as text in `unit`, each from the newest set that has it. */
export function bodyFrom(sets, fields, unit) {
  const oldestFirst = [...sets].sort((first, second) => first.updatedAt - second.updatedAt);
  return Object.fromEntries(
    oldestFirst.flatMap((set) =>
      BODY_FIELDS.filter((field) => fields.includes(field) && field in set.values).map((field) => [
        field,
        showMeasurement(convert(set.values[field], set.unit, unit), unit),
      ]),
    ),
  );
}

/** The fields whose numbers differ between two sets. */
export const changedFields = (before, after) =>
  Object.keys({ ...before.values, ...after.values }).filter(
    (field) => before.unit !== after.unit || before.values[field] !== after.values[field],
  );

export const hasSameNumbers = (first, second) =>
  changedFields(first, second).length === 0 && first.notes === second.notes;

/**
 * The set that an order form's choice stands for: 'matching' follows the garment, and any other
 * choice is a set's garment type, 'none' or 'keep'.
 */
export const chosenSet = (sets, choice, garmentTypeId) =>
  sets.find((set) => set.garmentTypeId === (choice === 'matching' ? garmentTypeId : choice));

/** The set that an order's copy was taken from, or else the one for its garment. */
export function sourceSet(sets, { measurementSnapshot: copy, garmentTypeId }) {
  const isSource = (set) =>
    copy?.garmentTypeId
      ? set.garmentTypeId === copy.garmentTypeId
      : set.garmentName === copy?.garmentName;
  return sets.find(isSource) ?? chosenSet(sets, 'matching', garmentTypeId);
}

export const snapshotOf = (set) =>
  pick(set, ['garmentTypeId', 'garmentName', 'fields', 'unit', 'values', 'notes', 'updatedAt']);
