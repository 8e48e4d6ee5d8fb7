const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'rules',
  'utils',
  'constants',
];

const zones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higher) => `./src/${higher}`),
}));

const message = 'Hermes lacks this.';
const LARGE_ENTRY_POINTS = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the one function or icon set, to keep the bundle small.',
}));

// A forgotten import of one of these would otherwise pass as the browser's own.
const NAMESAKES = ['Image', 'Keyboard', 'StyleSheet', 'Text'];

const OFF_THE_SCALE = {
  selector: 'Property[key.name=/^(padding|margin|gap|rowGap|columnGap)/] > Literal[value>0]',
  message: "Use a step of the theme's spacing scale.",
};

module.exports = [
  { ignores: ['dist/', 'test-results/', 'android/', 'ios/', '.expo/'] },
  ...expo,
  { rules: { 'no-undef': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['App.js', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: LARGE_ENTRY_POINTS }],
      'no-restricted-globals': ['error', { name: 'crypto', message }, ...NAMESAKES],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        { object: 'Intl', property: 'PluralRules', message },
      ],
    },
  },
  {
    files: ['src/{services,rules,utils,constants}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...LARGE_ENTRY_POINTS, 'react', 'react-i18next'] },
      ],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    rules: { 'no-restricted-syntax': ['error', OFF_THE_SCALE] },
  },
  { files: ['src/services/device/**'], languageOptions: { globals: { ErrorUtils: 'readonly' } } },
  { files: ['src/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['*.config.js', '{bench,e2e,scripts,support-server,test}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['scripts/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './scripts', from: ['./bench', './e2e', './test'] }] },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
