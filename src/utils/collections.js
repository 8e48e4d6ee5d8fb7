export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const inRowsOf = (length, items) =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );
