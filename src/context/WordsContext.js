import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../services/language';
import { remembered } from '../utils/remembered';

const WordsContext = createContext(null);

/** `t`, with the app's `language` and its `direction`. */
export const useWords = () => useContext(WordsContext);

function wordsOf(translate) {
  const fixed = remembered(translate);
  const t = (key, values) => (values ? translate(key, values) : fixed(key));
  return { t, language: i18n.language, direction: i18n.dir() };
}

/** One subscription for the whole app: `useTranslation` in every row would slow each list. */
export default function WordsProvider({ children }) {
  const { t } = useTranslation(undefined, { i18n });
  const words = useMemo(() => wordsOf(t), [t]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
