import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, palette, space, TOUCH_TARGET } from '../../constants/theme';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useLookup } from '../../hooks/useLookup';
import { getLoads } from '../../services/register/slips';
import { dateOf, shiftDay } from '../../utils/days';
import { showLongDay, showWeekday, showWeekdayAndDay } from '../../utils/show';
import AppText from '../AppText';
import DatePicker from '../form/DatePicker';
import Field from '../form/Field';
import Icon from '../Icon';
import { layout } from '../layout';
import Touch from '../Touch';

const DAYS_SHOWN = 15;

function Day({ day, name, pieces, isChosen, onChoose }) {
  const { t } = useWords();
  const color = isChosen ? palette.onBrand : palette.ink;
  const spoken = name
    ? t('calendar.withWeekday', { weekday: name, day: showLongDay(t, day) })
    : showLongDay(t, day);
  return (
    <Touch
      role="radio"
      aria-checked={isChosen}
      label={t('dashboard.dayLoad', { day: spoken, count: pieces })}
      onPress={() => onChoose(day)}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <AppText variant="caption" color={color}>
        {name ?? showWeekday(t, day)}
      </AppText>
      <AppText variant="strong" color={color}>
        {dateOf(day).getDate()}
      </AppText>
      <View style={styles.load}>
        <Icon name="shirt-outline" size={12} color={color} />
        <AppText variant="caption" color={color}>
          {pieces}
        </AppText>
      </View>
    </Touch>
  );
}

const MemoDay = memo(Day);

/** The coming days, each with the pieces already promised for it, and a calendar for any other. */
function DayStrip({ value, onChange, problem, refusal }) {
  const { t } = useWords();
  const today = useToday();
  const days = Array.from({ length: DAYS_SHOWN }, (_, ahead) => shiftDay(today, ahead));
  const loads = useLookup(getLoads, { from: today, to: days.at(-1), also: value }).data ?? {};
  const names = [t('order.today'), t('order.tomorrow')];
  return (
    <Field problem={problem} refusal={refusal} style={styles.field}>
      <View style={[layout.ends, styles.heading]}>
        <AppText variant="label" color={palette.muted}>
          {t('order.deliveryDate')}
        </AppText>
        <DatePicker label={t('order.otherDay')} value={value} onChange={onChange}>
          <View style={[layout.row, styles.other]}>
            <Icon name="calendar-outline" size={20} />
            <AppText variant="label" color={palette.brand}>
              {t('order.otherDay')}
            </AppText>
          </View>
        </DatePicker>
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('order.deliveryDate')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {days.map((day, ahead) => (
          <MemoDay
            key={day}
            day={day}
            name={names[ahead]}
            pieces={loads[day] ?? 0}
            isChosen={day === value}
            onChoose={onChange}
          />
        ))}
      </ScrollView>
      {/* The chosen day may be scrolled out of sight, or not in the strip at all. */}
      {Boolean(value) && !days.slice(0, 4).includes(value) && (
        <AppText variant="label">
          {t('dashboard.dayLoad', {
            day: showWeekdayAndDay(t, value, today),
            count: loads[value] ?? 0,
          })}
        </AppText>
      )}
    </Field>
  );
}

export default memo(DayStrip);

const styles = StyleSheet.create({
  // The heading is as tall as its button, which is room enough above and below it.
  field: { marginTop: -space.sm },
  heading: { marginBottom: -space.xs },
  other: { minHeight: TOUCH_TARGET },
  strip: { gap: space.xs },
  day: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corners.field,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  load: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
