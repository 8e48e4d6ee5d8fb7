import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { showDay, showWeekday } from '../../utils/show';
import AppText from '../AppText';
import Icon from '../Icon';
import { layout } from '../layout';
import DatePicker from './DatePicker';
import Field from './Field';

function DateField({ label, value, onChange, problem, refusal, children }) {
  const { t } = useWords();
  const shown = value
    ? t('calendar.withWeekday', { weekday: showWeekday(t, value), day: showDay(t, value) })
    : t('form.chooseDate');
  return (
    <Field label={label} problem={problem} refusal={refusal}>
      <DatePicker label={label} shown={shown} value={value} onChange={onChange}>
        <View style={[layout.row, styles.box, problem && styles.invalid]}>
          <AppText color={value ? palette.ink : palette.muted} style={layout.fill}>
            {shown}
          </AppText>
          <Icon name="calendar-outline" />
        </View>
      </DatePicker>
      {children}
    </Field>
  );
}

export default memo(DateField);

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderWidth: 2, borderColor: palette.danger },
});
