import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import QuietButton from '../../components/QuietButton';
import { useWords } from '../../context/WordsContext';
import { MORE_AT_A_TIME } from './sections';

export default function MoreRows({ section, hidden, onMore, onFewer }) {
  const { t } = useWords();
  const labelled = (label) => ({ label, name: `${label}: ${t(`dashboard.${section}`)}` });
  const more = t('dashboard.showMore', { number: Math.min(hidden, MORE_AT_A_TIME) });
  return (
    <View style={[layout.wrap, styles.row]}>
      {hidden > 0 && <QuietButton icon="chevron-down" {...labelled(more)} onPress={onMore} />}
      {onFewer && (
        <QuietButton icon="chevron-up" {...labelled(t('dashboard.showFewer'))} onPress={onFewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
