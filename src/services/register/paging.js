export const PAGE_SIZE = 30;

/** A full page may have more after it, which is read from its last row on. */
export const pageOf = (rows, size) => ({
  rows,
  next: rows.length === size ? rows[size - 1] : null,
});
