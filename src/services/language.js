import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import en from '../constants/translations/en';
import ur from '../constants/translations/ur';
import { isolateIn, isRightToLeft, sentenceIn } from '../utils/script';
import { applyDirection } from './device/direction';

export const deviceLanguage = () => (getLocales()[0].languageCode === 'ur' ? 'ur' : 'en');

export const i18n = createInstance();

i18n.use({
  type: 'postProcessor',
  name: 'direction',
  process: (text, key, { lng = i18n.language }) => sentenceIn(lng, text),
});

i18n.init({
  postProcess: 'direction',
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: { en: { translation: en }, ur: { translation: ur } },
  interpolation: { escape: (value) => isolateIn(i18n.language, value) },
});

export function switchWords(language) {
  if (i18n.language !== language) i18n.changeLanguage(language);
}

/** Returns whether the app must restart to finish changing direction. */
export function switchLanguage(language) {
  const needsRestart = applyDirection(language, isRightToLeft(language));
  switchWords(language);
  return needsRestart;
}
