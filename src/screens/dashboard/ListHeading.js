import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { layout } from '../../components/layout';
import Pill from '../../components/Pill';
import { corners, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { showCount, showRupees } from '../../utils/show';

const TONES = { dueToday: 'pending', overdue: 'late', ready: 'done' };

function DayProgress({ done, total }) {
  const { t } = useWords();
  return (
    <View style={[layout.row, styles.progress]}>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${(100 * done) / total}%` }]} />
      </View>
      <AppText variant="caption" color={palette.muted}>
        {t('dashboard.progress', { done, total })}
      </AppText>
    </View>
  );
}

export default function ListHeading({ section, counts }) {
  const { t } = useWords();
  const totalToday = counts.dueToday + counts.doneToday;
  return (
    <View style={[layout.ends, styles.heading]}>
      <View style={layout.row}>
        <AppText role="heading" aria-level={2} variant="heading">
          {t(`dashboard.${section}`)}
        </AppText>
        <Pill tone={TONES[section]}>{showCount(counts[section])}</Pill>
      </View>
      {section === 'dueToday' && totalToday > 0 && (
        <DayProgress done={counts.doneToday} total={totalToday} />
      )}
      {section === 'ready' && counts.toCollect > 0 && (
        <AppText variant="caption" color={palette.muted}>
          {t('dashboard.toCollect', { amount: showRupees(t, counts.toCollect) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.sm },
  // A fixed basis, so that a longer figure never wraps the line and moves the rows below it.
  progress: { flexGrow: 1, flexBasis: 130 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: palette.line,
  },
  filled: { backgroundColor: palette.brand },
});
