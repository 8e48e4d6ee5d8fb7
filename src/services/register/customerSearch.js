import { findSounds, SOUND_ALIKES } from './soundAlikes';

// The one search behind Customers, Orders and the order form. It is a row of stages, best first,
// and a later one is not run while an earlier one still fills the page.
//
// A stage selects customers with `from` and `where`, and gives each a `rank`: a number where they
// all share one, and otherwise an expression. No rank is above the stage's `lastRank`.

export const FEW_CUSTOMERS = 400;

const BY_NAME = 'customer INDEXED BY customerByName';
const BOOK = { from: 'customer INDEXED BY customerByBook', where: 'bookKey = $name' };
const SOUND_RANK = 10;
const NOTES_RANK = 10_000;

const allOf = (conditions) => `(${conditions.join(' AND ') || 'true'})`;

const eachTerm = (terms, prefix, condition) =>
  terms.map((_, index) => condition(`$${prefix}${index}`));

const hasDigits = ({ digits }) =>
  eachTerm(
    digits,
    'digits',
    (term) =>
      `(instr(phoneNormalized, ${term}) OR instr(searchName, ${term}) OR bookKey IS ${term})`,
  );

const startsWords = (column, { letters }) =>
  eachTerm(letters, 'letters', (term) => `instr(${column}, ' ' || ${term})`);

/** `matches` is every customer found as typed, and `tiers` pick the better ones among them. */
function conditionsFor(search, { fewestDigits }) {
  const { phonePart, phoneStart, letters } = search;
  if (phonePart === null) {
    const matches = allOf([
      ...eachTerm(letters, 'letters', (term) => `instr(searchName, ${term})`),
      ...hasDigits(search),
    ]);
    const tiers = [
      'searchName = $name',
      'searchName > $name AND searchName < $name || char(1114111)',
      allOf(startsWords('searchWords', search)),
    ];
    return { matches, tiers };
  }
  const isStart = /^[0+]/.test(phonePart);
  if (!isStart && phonePart.length < fewestDigits)
    return { matches: 'instr(searchName, $name)', tiers: [] };
  const holds = '(instr(phoneNormalized, $phonePart) OR instr(searchName, $name))';
  const starts = 'instr(phoneNormalized, $phoneStart) = 1';
  const ends = 'substr(phoneNormalized, -length($phonePart)) = $phonePart';
  // Without a + or a 0, reading 92 as the country code is the last resort.
  return {
    matches: phoneStart === phonePart ? holds : `(${holds} OR ${starts})`,
    tiers: isStart ? [starts, ends] : [ends, holds],
  };
}

/** A few matches are ranked together. Many are read a tier at a time, each only as far as a page needs. */
async function typedStages(sql, { matches, tiers }, values) {
  const rank = `CASE WHEN bookKey = $name THEN 0 ${tiers.map((tier, index) => `WHEN ${tier} THEN ${index + 1}`).join(' ')} ELSE ${tiers.length + 1} END`;
  const { found, count } = await sql.first(
    `SELECT json_group_array(position) AS found, count(*) AS count FROM (
       SELECT rowid AS position FROM ${BOOK.from} WHERE ${BOOK.where}
       UNION ALL SELECT rowid FROM ${BY_NAME} WHERE ${matches} LIMIT ${FEW_CUSTOMERS})`,
    values,
  );
  if (count === 0) return [];
  if (count < FEW_CUSTOMERS) {
    const where = 'customer.rowid IN (SELECT value FROM json_each($found))';
    return [{ from: 'customer', where, rank, lastRank: tiers.length + 1, values: { found } }];
  }
  const byTier = [...tiers, 'true'].map((tier, index) => ({
    from: BY_NAME,
    where: allOf([matches, tier, `${rank} = ${index + 1}`]),
  }));
  return [BOOK, ...byTier].map((stage, number) => ({ ...stage, rank: number, lastRank: number }));
}

async function soundStages(sql, search, untyped) {
  const sounds = search.readings.length > 0 ? await findSounds(sql, search.readings) : [];
  if (sounds.length === 0) return [];
  return [
    {
      match: 'sound',
      from: `${SOUND_ALIKES} CROSS JOIN customer ON customer.id = alikeId`,
      where: allOf([untyped, ...hasDigits(search)]),
      rank: `${SOUND_RANK} + cost`,
      lastRank: NOTES_RANK - 1,
      values: { sounds: JSON.stringify(sounds) },
    },
  ];
}

/** Digits alone never search notes, and nor does a letter or two. */
function notesStages(search, untyped, [soundStage]) {
  if (search.letters.join('').length < 3) return [];
  const where = allOf([
    'searchNotes IS NOT NULL',
    ...startsWords('searchNotes', search),
    ...eachTerm(search.digits, 'digits', (term) => `instr(searchNotes, ${term})`),
    untyped,
    ...(soundStage
      ? [
          `customer.id NOT IN (SELECT customer.id FROM ${soundStage.from} WHERE ${soundStage.where})`,
        ]
      : []),
  ]);
  return [
    {
      match: 'notes',
      from: 'customer INDEXED BY customerByNotes',
      where,
      rank: `${NOTES_RANK} + 0`,
      lastRank: NOTES_RANK,
      values: soundStage?.values,
    },
  ];
}

/**
 * Up to `size` rows after the row `after`, from `readStage(stage, values, size)` for one stage after
 * another. With `isExact`, sound-alikes are left out.
 */
export async function searchRows(
  sql,
  search,
  { size, after, isExact, fewestDigits = 1 },
  readStage,
) {
  if (search.name === '') return [];
  const numbered = (prefix) =>
    Object.fromEntries(search[prefix].map((term, index) => [prefix + index, term]));
  const values = { ...search, ...numbered('letters'), ...numbered('digits') };
  const conditions = conditionsFor(search, { fewestDigits });
  const untyped = `NOT ${conditions.matches} AND bookKey IS NOT $name`;
  const rows = [];

  async function read(stages) {
    for (const stage of stages) {
      if (rows.length === size || after?.rank > stage.lastRank) continue;
      const found = await readStage(stage, { ...values, ...stage.values }, size - rows.length);
      rows.push(...found.map((row) => ({ ...row, match: stage.match })));
    }
  }

  await read(await typedStages(sql, conditions, values));
  if (rows.length === size) return rows;
  const alikes = await soundStages(sql, search, untyped);
  await read([...(isExact ? [] : alikes), ...notesStages(search, untyped, alikes)]);
  return rows;
}

/** The ORDER BY of a stage's rows, and the condition for those that come after the row `after`. */
export function keyset({ rank }, sorted, isLater, after) {
  if (typeof rank === 'number')
    return { order: sorted, later: after && (after.rank ?? 0) === rank ? isLater : 'true' };
  return {
    order: `rank, ${sorted}`,
    later: after ? `(${rank} > $lastRank OR ${rank} = $lastRank AND ${isLater})` : 'true',
  };
}
