import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Bars from '../../components/Bars';
import { GUTTER } from '../../components/layout';
import Section from '../../components/Section';
import { space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { dateOf } from '../../utils/days';
import { showLongDay, showWeekday } from '../../utils/show';

// Below this, one piece would be drawn as a full day.
const FULL_DAY = 5;

function WeekBars({ week }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const bars = week.map(({ day, pieces }) => ({
    amount: pieces,
    figure: pieces,
    label: t('dashboard.dayLoad', { day: showLongDay(t, day), count: pieces }),
    captions: [showWeekday(t, day), dateOf(day).getDate()],
    onPress: () => navigation.navigate('Orders', { filter: 'pending', day }),
  }));
  return (
    <View style={styles.section}>
      <Section title={t('dashboard.week')}>
        <Bars bars={bars} fullAt={FULL_DAY} />
      </Section>
    </View>
  );
}

export default memo(WeekBars);

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
