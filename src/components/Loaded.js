import { useNavigation } from '@react-navigation/native';
import { useWords } from '../context/WordsContext';
import { showProblem } from '../utils/show';
import Notice from './Notice';

function LookupFailure({ lookup }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const action =
    lookup.error.code === 'registerDamaged'
      ? {
          label: t('backup.putRight'),
          onPress: () => navigation.navigate('EarlierData', { isDamaged: true }),
        }
      : { label: t('common.retry'), onPress: () => lookup.refetch() };
  return (
    <Notice icon="alert-circle-outline" title={showProblem(t, lookup.error)} action={action} />
  );
}

function Gone() {
  const { t } = useWords();
  return <Notice icon="trash-outline" title={t('problems.recordGone')} />;
}

/** Renders `children(data)` once a lookup has answered. A failed one never looks like an empty one. */
export default function Loaded({ lookup, children }) {
  if (lookup.isError) return <LookupFailure lookup={lookup} />;
  // A lookup takes a few milliseconds, so a spinner would only flash.
  if (lookup.data === undefined) return null;
  return lookup.data === null ? <Gone /> : children(lookup.data);
}
