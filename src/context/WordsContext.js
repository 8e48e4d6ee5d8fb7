import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../services/language';

const WordsContext = createContext(null);

/** `t`, with the app's `language` and its `direction`. */
export const useWords = () => useContext(WordsContext);

/** One subscription for the whole app: `useTranslation` in every row would slow each list. */
export default function WordsProvider({ children }) {
  const { t } = useTranslation(undefined, { i18n });
  const words = useMemo(() => ({ t, language: i18n.language, direction: i18n.dir() }), [t]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
