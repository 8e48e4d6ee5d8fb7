// How a name sounds, in either script. Urdu writes no short vowels and Roman spellings disagree on
// them, so consonants find a name and vowels rank it.
//
// A word's sound is a string of lower-case consonants and short vowels, the long vowels A, I and U,
// and ? for the catch of breath that carries a vowel.

const URDU_SOUNDS = Object.fromEntries(
  Object.entries({
    '?': 'عءئأإؤ',
    '?A': 'آ',
    A: 'ا\u0670',
    I: 'یيىےۓ',
    U: 'و',
    b: 'ب',
    p: 'پ',
    t: 'تٹط',
    s: 'ثسص',
    sh: 'ش',
    j: 'جژ',
    c: 'چ',
    h: 'حہھهةۃۂە',
    kh: 'خ',
    d: 'دڈ',
    z: 'ذزضظ',
    r: 'رڑ',
    gh: 'غ',
    f: 'ف',
    q: 'ق',
    k: 'کك',
    g: 'گ',
    l: 'ل',
    m: 'م',
    n: 'نں',
  }).flatMap(([sound, letters]) => [...letters].map((letter) => [letter, sound])),
);

const URDU_RULES = [
  [/^A/, '?'],
  [/^I/, 'y'],
  [/^U/, 'w'],

  [/ch/g, 'c'],
  [/ph/g, 'f'],
  [/llh$/, 'lAh'],
];

const ROMAN_RULES = [
  [/c+h+/g, 'C'],
  [/c(?=[eiy])/g, 's'],
  [/ck?/g, 'k'],
  [/C/g, 'c'],
  [/ph/g, 'f'],
  [/x/g, 'ks'],
  [/v/g, 'w'],
  [/aa|a$/g, 'A'],
  [/ee|ii|[iey]$/g, 'I'],
  [/oo|uu|ou|[ou]$/g, 'U'],
  [/([aeAou])[ie]/g, '$1I'],
  [/([aA])[uo]/g, '$1U'],
  [/^(?=[aeiouAIU])/, '?'],
  [/(.)\1/g, '$1'],
];

const applyRules = (rules, text) =>
  rules.reduce((result, [pattern, sound]) => result.replace(pattern, sound), text);

/** Empty for a word that cannot be said, such as zzz or a number. */
export function soundOf(word) {
  const urdu = [...word.normalize('NFKC')].map((letter) => URDU_SOUNDS[letter] ?? '').join('');
  if (urdu) return applyRules(URDU_RULES, urdu);
  const roman = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return /[aeiouy]/.test(roman) ? applyRules(ROMAN_RULES, roman) : '';
}

/** The consonants that every spelling of a sound has. */
export const skeletonOf = (sound) =>
  (sound[0] + sound.slice(1).replace(/[aeiouAIUwyh?]/g, ''))
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1');

const NEAR_SOUNDS = Object.entries({
  0.05: 'yI wU oU',
  0.15: 'aA iI uU ae ei ou',
  0.3: 'eI kq yi wu wo ?y ai au',
  0.5: 'eA eu io iu ao eo',
}).flatMap(([cost, pairs]) =>
  pairs.split(' ').flatMap(([a, b]) => [
    [a + b, Number(cost)],
    [b + a, Number(cost)],
  ]),
);

const SWAP_COSTS = Object.fromEntries(NEAR_SOUNDS);
const FAR = 3;

function swapCost(first, i, second, j) {
  if (first[i] === second[j]) return 0;
  // A last ہ is said as the vowel that Roman spelling ends on, and so is the ی of مصطفی.
  const areLast = i === first.length - 1 && j === second.length - 1;
  const pair = first[i] + second[j];
  if (areLast && /Ah|hA/.test(pair)) return 0.1;
  if (areLast && /AI|IA|Ih|hI/.test(pair)) return 0.9;
  return SWAP_COSTS[pair] ?? (/\?[AIU]|[AIU]\?/.test(pair) ? 0.35 : FAR);
}

/** What it costs for the other spelling to have nothing for this sound. */
function gapCost(sound, index) {
  const sign = sound[index];
  if ('aeiu?'.includes(sign)) return 0.2;
  if (sign === 'o' || sign === sound[index - 1]) return 0.35;
  if (sign === 'y' || sign === 'w')
    return /[iIuUoe]/.test(sound[index - 1] + sound[index + 1]) ? 0.2 : 0.9;
  if (sign === 'h')
    return index === sound.length - 1 || 'tdbjr'.includes(sound[index - 1]) ? 0.4 : 1;
  return 'AIU'.includes(sign) ? 0.9 : FAR;
}

// A name that the typed word only begins comes after one that it spells whole.
const UNFINISHED = 0.8;

/** 0 for the same sound, and more the further `typed` is from `stored` or from the start of it. */
export function distance(typed, stored) {
  let row = [0];
  for (let j = 0; j < stored.length; j += 1) row.push(row[j] + gapCost(stored, j));
  for (let i = 0; i < typed.length; i += 1) {
    const gap = gapCost(typed, i);
    const next = [row[0] + gap];
    for (let j = 0; j < stored.length; j += 1)
      next.push(
        Math.min(
          row[j + 1] + gap,
          next[j] + gapCost(stored, j),
          row[j] + swapCost(typed, i, stored, j),
        ),
      );
    row = next;
  }
  return Math.min(row[stored.length], Math.min(...row) + UNFINISHED);
}

/** How far a stored sound may be from a typed one, and still be offered. */
export const toleranceFor = (typed) => 1.2 + 0.15 * typed.length;
