import { useRegister } from '../context/RegisterContext';
import { useToday } from '../context/TodayContext';
import { useWords } from '../context/WordsContext';

/** What a PDF needs besides its orders. */
export function useDocumentContext() {
  const { t, language } = useWords();
  const { shop } = useRegister();
  return { t, language, shop, today: useToday() };
}
