import { skeletonOf, soundOf } from './sounds';

// A name is one word to one person and two to another: Abdul Rehman, Abdurrahman, عبدالرحمن.

const ARTICLE = /^(?:[aue][lrdnsz]|e|ال)$/i;

// Each gives the head of a compound and its tail, either of which may be empty.
const COMPOUNDS = [
  /^(.{3,}?)[uo](?:l|r(?=r)|s(?=s)|n(?=n)|z(?=z)|d(?=d))(.{3,})$/i,
  /^(.{3,})u[lr]()$/i,
  /^(.{2,}?)ال(.{2,})$/,
  /^()ال(.{3,})$/,
];

/** A word's parts without the Arabic article that joins them. */
function partsOf(word) {
  const parts = COMPOUNDS.map((pattern) => word.normalize('NFKC').match(pattern)).find(Boolean);
  return parts ? parts.slice(1).filter(Boolean) : [word];
}

const withoutArticles = (words) =>
  words.length > 1 ? words.filter((word) => !ARTICLE.test(word)) : words;

/** Marks the skeleton of two words run together, which only a whole typed word may match. */
export const JOINED = '+';

/** The `[skeleton, sound]` pairs under which a name is found. */
export function storedSounds(words) {
  const plain = withoutArticles(words);
  const joined = plain.slice(1).map((word, index) => plain[index] + word);
  const entries = (list, mark) =>
    [...new Set(list.map(soundOf))]
      .filter(Boolean)
      .map((sound) => [mark + skeletonOf(sound), sound]);
  return [...entries([...plain, ...plain.flatMap(partsOf)], ''), ...entries(joined, JOINED)];
}

/** The ways to hear typed words, each a list of sounds that must all be in a name. */
export function typedReadings(words) {
  // An initial says too little, and a word that cannot be said matches nothing.
  const plain = withoutArticles(words).filter((word) => word.length > 1);
  if (plain.length === 0 || !plain.every(soundOf)) return [];
  const readings = [plain, plain.flatMap(partsOf), [plain.join('')]].map((reading) =>
    reading.map(soundOf),
  );
  return [...new Set(readings.filter((reading) => reading.every(Boolean)).map(String))].map(
    (reading) => reading.split(','),
  );
}
