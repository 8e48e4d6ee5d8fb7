import { useTranslation } from 'react-i18next';
import Notice from './Notice';

export default function NoMatch() {
  const { t } = useTranslation();
  return (
    <Notice icon="search-outline" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
  );
}
