/** Each language goes by its own name, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ur', label: 'اردو' },
];

export const LANGUAGES = LANGUAGE_OPTIONS.map(({ value }) => value);
