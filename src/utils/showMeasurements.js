import { OWN_FIELD, STYLE_GROUPS } from '../constants/garments';
import { showList } from './show';

export const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** 18¼ for inches that end in eighths, and a decimal otherwise. */
export function showMeasurement(value, unit) {
  const fraction = unit === 'in' && EIGHTHS[(value % 1) * 8];
  return fraction ? `${Math.floor(value) || ''}${fraction}` : String(value);
}

export const showField = (t, field) =>
  field.startsWith(OWN_FIELD)
    ? decodeURIComponent(field.slice(OWN_FIELD.length))
    : t(`measurements.fields.${field}`);

/** A set's number for a field, or a dash that keeps the field's place. */
export const showValueOf = ({ values, unit }, field) =>
  field in values ? showMeasurement(values[field], unit) : '–';

export const showStyle = (t, style) => t(`styles.choices.${style.split('.')[1]}`);

/** "Neck: Band", once for each group with a choice. */
export const showStyles = (t, chosen) =>
  STYLE_GROUPS.flatMap(({ name, styles }) => {
    const choices = styles
      .filter((style) => chosen.includes(style))
      .map((style) => showStyle(t, style));
    return choices.length > 0 ? `${t(`styles.groups.${name}`)}: ${showList(t, choices)}` : [];
  }).join(' · ');
