import { MEASUREMENT_FIELDS } from '../constants/garments';
import { FieldProblems, parseFields, Problem } from './problems';
import { oneOf, optional, parseChoice, parseNotes, plainText } from './text';

export const UNITS = ['in', 'cm'];

const CM_PER_INCH = 2.54;
const LIMITS = { in: 200, cm: 508 };
const UNIT_SIGNS = { in: / ?(?:["”″]|''|in|inch|inches|انچ)$/i, cm: / ?cm$/i };
const FRACTION_SIGNS = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

function numberFrom(text) {
  const spelled = text.replace(/ ?([¼½¾⅛⅜⅝⅞])/, (_, sign) => ` ${FRACTION_SIGNS[sign]}`).trim();
  const [, whole = 0, top, bottom] = spelled.match(/^(?:(\d+)[ -])?(\d)[/⁄](\d)$/) ?? [];
  if (Number(top) < Number(bottom)) return Number(whole) + top / bottom;
  // A comma before three digits could as well mark thousands, so it is not read as a point.
  const decimal = text.replace(/٫|[,،](?!\d{3})/, '.');
  if (!/^-?(?:\d+\.?\d*|\.\d+)$/.test(decimal)) throw new Problem('notMeasurement');
  return Number(decimal);
}

const toOneDecimal = (value) => Math.round(value * 10) / 10;

export function parseMeasurement(typed, unit) {
  const value = numberFrom(plainText(typed).replace(UNIT_SIGNS[unit], ''));
  if (value <= 0) throw new Problem('aboveZero');
  if (value > LIMITS[unit]) throw new Problem('atMost', { limit: LIMITS[unit] });
  if (toOneDecimal(value) !== value) throw new Problem('oneDecimal');
  return value;
}

export function parseMeasurementSet(typed) {
  const parseValue = optional((text) => parseMeasurement(text, typed.unit));
  const { garmentTypeId, unit, notes, ...fields } = parseFields(
    {
      garmentTypeId: parseChoice,
      unit: oneOf(UNITS),
      ...Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, parseValue])),
      notes: parseNotes,
    },
    typed,
  );
  const filled = Object.entries(fields).filter(([, value]) => value !== null);
  if (filled.length === 0) {
    throw new FieldProblems({ [MEASUREMENT_FIELDS[0]]: new Problem('fillOne') });
  }
  return { garmentTypeId, unit, notes, values: Object.fromEntries(filled) };
}

/** The typed numbers in the other unit. Text that is no valid measurement stays as typed. */
export function convertTyped(typed, toUnit) {
  const convert = (text) => {
    try {
      const value = parseMeasurement(text, typed.unit);
      return String(toOneDecimal(toUnit === 'cm' ? value * CM_PER_INCH : value / CM_PER_INCH));
    } catch {
      return text;
    }
  };
  const converted = MEASUREMENT_FIELDS.map((field) => [field, convert(typed[field])]);
  return { ...Object.fromEntries(converted), unit: toUnit };
}

/**
 * The set that an order form's choice stands for: 'matching' follows the garment, and any other
 * choice is a set's garment type, 'none' or 'keep'.
 */
export const chosenSet = (sets, choice, garmentTypeId) =>
  sets.find((set) => set.garmentTypeId === (choice === 'matching' ? garmentTypeId : choice));

export const snapshotOf = ({ garmentName, unit, values, notes, updatedAt }) => ({
  garmentName,
  unit,
  values,
  notes,
  updatedAt,
});
