import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { GUTTER } from '../../components/layout';
import Section from '../../components/Section';
import Touch from '../../components/Touch';
import { palette, space } from '../../constants/theme';
import { dateOf } from '../../utils/days';
import { showLongDay, showWeekday } from '../../utils/show';

const TALLEST = 56;
const SHORTEST = 4;
// Below this, one order would be drawn as a full day.
const FULL_DAY = 5;

function WeekBars({ week }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const busiest = Math.max(FULL_DAY, ...week.map(({ count }) => count));
  return (
    <View style={styles.section}>
      <Section title={t('dashboard.week')}>
        <View style={styles.days}>
          {week.map(({ day, count }) => (
            <Touch
              key={day}
              label={t('dashboard.dayLoad', { day: showLongDay(t, day), count })}
              onPress={() => navigation.navigate('Orders', { filter: 'pending', day })}
              style={styles.day}
            >
              <AppText variant="badge">{count}</AppText>
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.free,
                  { height: SHORTEST + ((TALLEST - SHORTEST) * count) / busiest },
                ]}
              />
              <AppText
                variant="caption"
                color={palette.muted}
                maxFontSizeMultiplier={1.1}
                style={styles.weekday}
              >
                {showWeekday(t, day)}
              </AppText>
              <AppText variant="caption" color={palette.muted}>
                {dateOf(day).getDate()}
              </AppText>
            </Touch>
          ))}
        </View>
      </Section>
    </View>
  );
}

export default memo(WeekBars);

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
  days: { flexDirection: 'row', marginHorizontal: -space.md + 2 },
  // Seven days must share the narrowest phone, so each is tall instead of wide.
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: 28, borderRadius: space.sm, backgroundColor: palette.brand },
  free: { backgroundColor: palette.line },
  weekday: { paddingHorizontal: 0 },
});
