import fs from 'node:fs';
import en from '../../src/constants/translations/en';
import ur from '../../src/constants/translations/ur';
import { hasUrdu } from '../../src/utils/script';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const [english, urdu] = [en, ur].map((tree) => Object.fromEntries(flatten(tree)));
const PLACEHOLDER = /{{\w+}}/g;

const source = fs
  .readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.includes('translations'))
  .map((file) => fs.readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

const found = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

test('both languages have every string', () =>
  expect(Object.keys(urdu)).toEqual(Object.keys(english)));

test('each Urdu string is in Urdu, with Western digits and the same values', () => {
  for (const [key, text] of Object.entries(english)) {
    // Urdu says the part of the day in place of am and pm.
    const valuesIn = (sentence) =>
      (sentence.match(PLACEHOLDER) ?? []).filter((name) => name !== '{{half}}').sort();
    const hasWords = /[a-z]/i.test(text.replace(PLACEHOLDER, ''));
    expect([
      key,
      valuesIn(urdu[key]),
      !hasWords || hasUrdu(urdu[key]),
      /[٠-٩۰-۹]/.test(urdu[key]),
    ]).toEqual([key, valuesIn(text), true, false]);
  }
});

test('every string and every problem that the code names exists', () => {
  const keys = found(new RegExp(`'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g'));
  const problems = found(/(?:Problem|noteFailure)\((?:error, )?'(\w+)'/g).map(
    (code) => `problems.${code}`,
  );
  expect(keys.length).toBeGreaterThan(150);
  expect([...keys, ...problems].filter((key) => !english[key] && !english[`${key}_other`])).toEqual(
    [],
  );
});
