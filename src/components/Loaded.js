import { useTranslation } from 'react-i18next';
import Notice from './Notice';

/** Renders `children(data)` once a read has answered. A failed read never looks like an empty one. */
export default function Loaded({ query, children }) {
  const { t } = useTranslation();
  if (query.isError) {
    const retry = { label: t('common.retry'), onPress: () => query.refetch() };
    return <Notice icon="alert-circle-outline" title={t('problems.readFailed')} action={retry} />;
  }
  // A read takes a few milliseconds, so a spinner would only flash.
  if (query.data === undefined) return null;
  if (query.data === null) return <Notice icon="trash-outline" title={t('problems.recordGone')} />;
  return children(query.data);
}
