import {
  COMMON_FIELDS,
  GARMENT_PRESETS,
  OWN_FIELD,
  STYLE_GROUPS,
  STYLE_SETS,
} from '../constants/garments';
import { remembered } from '../utils/remembered';
import { showGarment } from '../utils/show';
import { searchKey } from './search';

const keysOf = remembered((name) => [name, showGarment('ur', name)].map(searchKey));

/** The garment type that typed text names, in either language. */
export function findGarment(types, typed) {
  const key = searchKey(typed);
  return types.find(({ name }) => keysOf(name).includes(key));
}

/** The garment types whose name holds the typed text, in either language. */
export function garmentsLike(types, typed) {
  const part = searchKey(typed);
  return types.filter(({ name }) => keysOf(name).some((key) => key.includes(part)));
}

/** A garment type's row with its `fields` and `styleSet`: the tailor's choice, or else the usual. */
export function withLayout(type = {}) {
  const preset = GARMENT_PRESETS.find(({ id }) => id === type.id);
  return {
    ...type,
    fields: type.fields ? JSON.parse(type.fields) : (preset?.fields ?? COMMON_FIELDS),
    styleSet: type.styleSet ?? preset?.styleSet ?? 'none',
  };
}

/** A field that the tailor names carries its label in its key, and so into every order's copy. */
export const ownField = (label) => OWN_FIELD + label.replace(/%/g, '%25').replace(/\./g, '%2E');

/** A field that holds a value is never hidden. */
export const fieldsShown = (fields = COMMON_FIELDS, values) => [
  ...new Set([...fields, ...Object.keys(values).filter((field) => values[field] !== '')]),
];

/** A garment's style groups, and any other in which a style is chosen. */
export const styleGroupsFor = (styleSet, chosen) =>
  STYLE_GROUPS.filter(
    (group) =>
      STYLE_SETS[styleSet].includes(group) || group.styles.some((style) => chosen.includes(style)),
  );

/** In one order, so that two lists of the same styles are the same. */
export const parseStyles = (chosen) =>
  STYLE_GROUPS.flatMap(({ styles }) => styles).filter((style) => chosen.includes(style));

export function toggleStyle(chosen, group, style) {
  if (chosen.includes(style)) return chosen.filter((other) => other !== style);
  const kept = group.allowsSeveral
    ? chosen
    : chosen.filter((other) => !group.styles.includes(other));
  return parseStyles([...kept, style]);
}

export const GRID_COLUMNS = 3;

/** A saved set's fields, each in its place. Rows at the end that hold nothing are left off. */
export function gridFields({ fields, values }) {
  const shown = fieldsShown(fields, values);
  const rows = Math.floor(shown.findLastIndex((field) => field in values) / GRID_COLUMNS) + 1;
  return shown.slice(0, rows * GRID_COLUMNS);
}
