import { JOINED } from '../../rules/nameSounds';
import { distance, skeletonOf, toleranceFor } from '../../rules/sounds';

const MOST_SOUNDS = 400;
// Sorts after every sign of a skeleton.
const LAST = '~';

/** The ranges of skeletons that a typed sound can match. One consonant begins too many names. */
function rangesFor(sound) {
  const skeleton = skeletonOf(sound);
  return [
    [skeleton, skeleton.length > 1 ? skeleton + LAST : skeleton],
    [JOINED + skeleton, JOINED + skeleton],
  ];
}

/** The shop's own sounds that each typed word could be, each with its distance as a whole number. */
export async function findSounds(sql, readings) {
  const ranges = [...new Set(readings.flat())].flatMap((typed) =>
    rangesFor(typed).map((range) => [...range, typed]),
  );
  // The recursion steps from one sound to the next, past the thousands of customers who share each.
  const nextAfter = (place) => `(SELECT json_array(skeleton, sound) FROM nameSound
    WHERE ${place} AND skeleton <= last ORDER BY skeleton, sound LIMIT 1)`;
  const { found } = await sql.first(
    `WITH RECURSIVE
       span AS (SELECT value ->> 0 AS first, value ->> 1 AS last, value ->> 2 AS typed FROM json_each($ranges)),
       walk (typed, last, pair) AS (
         SELECT typed, last, ${nextAfter('skeleton >= first')} FROM span
         UNION ALL
         SELECT typed, last, coalesce(
           ${nextAfter('skeleton = pair ->> 0 AND sound > pair ->> 1')}, ${nextAfter('skeleton > pair ->> 0')})
         FROM walk WHERE pair IS NOT NULL LIMIT ${MOST_SOUNDS})
     SELECT json_group_array(json_array(typed, pair ->> 0, pair ->> 1)) AS found FROM walk WHERE pair IS NOT NULL`,
    { ranges: JSON.stringify(ranges) },
  );
  const near = JSON.parse(found)
    .map(([typed, skeleton, sound]) => ({ typed, skeleton, sound, far: distance(typed, sound) }))
    .filter(({ typed, far }) => far <= toleranceFor(typed));
  return readings.flatMap((reading, readingNo) => {
    const terms = reading.map((typed) => near.filter((match) => match.typed === typed));
    if (terms.some((matches) => matches.length === 0)) return [];
    // A word that is taken apart or run together is a little less likely than one as it stands.
    const cost = ({ far }) => Math.round(far * 20) + readingNo * 4;
    return terms.flatMap((matches, termNo) =>
      matches.map((match) => [
        readingNo,
        termNo,
        reading.length,
        match.skeleton,
        match.sound,
        cost(match),
      ]),
    );
  });
}

/** A table of `alikeId` and `cost`: the customers who have a sound from `$sounds` for every typed word. */
export const SOUND_ALIKES = `(
  SELECT alikeId, min(cost) AS cost FROM (
    SELECT alikeId, sum(cost) AS cost FROM (
      SELECT customerId AS alikeId, value ->> 0 AS reading, value ->> 2 AS terms, min(value ->> 5) AS cost
      FROM json_each($sounds) CROSS JOIN nameSound ON skeleton = value ->> 3 AND sound = value ->> 4
      GROUP BY customerId, reading, value ->> 1)
    GROUP BY alikeId, reading HAVING count(*) = terms)
  GROUP BY alikeId)`;
