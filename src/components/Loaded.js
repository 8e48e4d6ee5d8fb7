import { useTranslation } from 'react-i18next';
import { showProblem } from '../utils/show';
import Notice from './Notice';

/** Renders `children(data)` once a read has answered. A failed read never looks like an empty one. */
export default function Loaded({ lookup, children }) {
  const { t } = useTranslation();
  if (lookup.isError) {
    const retry = { label: t('common.retry'), onPress: () => lookup.refetch() };
    return (
      <Notice icon="alert-circle-outline" title={showProblem(t, lookup.error)} action={retry} />
    );
  }
  // A read takes a few milliseconds, so a spinner would only flash.
  if (lookup.data === undefined) return null;
  if (lookup.data === null) return <Notice icon="trash-outline" title={t('problems.recordGone')} />;
  return children(lookup.data);
}
