import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Caution from '../../components/Caution';
import Field from '../../components/form/Field';
import { layout } from '../../components/layout';
import QuietButton from '../../components/QuietButton';
import Touch from '../../components/Touch';
import { corners, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { GRID_COLUMNS } from '../../rules/garments';
import { doubtAbout } from '../../rules/measurements';
import { inRowsOf } from '../../utils/collections';
import { showField } from '../../utils/showMeasurements';
import Box from './Box';

/** What there is to say about one box, directly under its row. */
const Remark = memo(function Remark({
  field,
  value,
  problem,
  refusal,
  onChange,
  unit,
  saved,
  isActive,
}) {
  const { t } = useWords();
  const label = showField(t, field);
  if (problem) {
    const { fraction } = problem.details;
    return (
      <Field label={label} problem={problem} refusal={refusal}>
        {fraction && (
          <QuietButton
            tinted
            label={t('measurements.makeIt', { fraction })}
            onPress={() => onChange(fraction)}
          />
        )}
      </Field>
    );
  }
  // Half a number is always unusual.
  const doubt = value && !isActive && doubtAbout(field, value, unit, saved);
  return doubt ? (
    <Caution>{t(`measurements.${doubt.code}`, { label, last: doubt.last })}</Caution>
  ) : null;
});

/** The grid of a form's `values`. `onMore` adds a last cell that shows the other fields. */
export default function Boxes({ form, fields, saved, keypad, onMore }) {
  const { t } = useWords();
  const whole = form.field('values');
  const control = (field) => form.field(`values.${field}`);
  const blanks = Array(
    (GRID_COLUMNS - ((fields.length + (onMore ? 1 : 0)) % GRID_COLUMNS)) % GRID_COLUMNS,
  ).fill('');

  function renderCell(field, index) {
    if (field === '') return <View key={index} style={layout.fill} />;
    if (field === null) {
      return (
        <Touch key={index} onPress={onMore} style={styles.more}>
          <AppText variant="label" color={palette.brand} centered>
            {t('common.more')}
          </AppText>
        </Touch>
      );
    }
    const { value, problem, onChange } = control(field);
    return (
      <Box
        key={field}
        field={field}
        value={value}
        problem={problem}
        isActive={field === keypad.active}
        onChange={onChange}
        onEnter={keypad.enter}
      />
    );
  }

  return (
    <View style={styles.rows}>
      {whole.problem && <Field problem={whole.problem} refusal={whole.refusal} />}
      {inRowsOf(GRID_COLUMNS, [...fields, ...(onMore ? [null] : []), ...blanks]).map(
        (row, index) => (
          <Fragment key={index}>
            <View style={styles.row}>{row.map(renderCell)}</View>
            {row.filter(Boolean).map((field) => (
              <Remark
                key={field}
                field={field}
                {...control(field)}
                unit={form.values.unit}
                saved={saved}
                isActive={field === keypad.active}
              />
            ))}
          </Fragment>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  more: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: corners.field,
    backgroundColor: palette.brandTint,
  },
});
