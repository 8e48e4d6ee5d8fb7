import { useTranslation } from 'react-i18next';
import { useRegister } from '../context/RegisterContext';
import { useToday } from '../context/TodayContext';

/** What a PDF needs besides its orders. */
export function useDocumentContext() {
  const { t, i18n } = useTranslation();
  const { shop } = useRegister();
  return { t, language: i18n.language, shop, today: useToday() };
}
