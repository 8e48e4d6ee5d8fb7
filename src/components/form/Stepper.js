import { memo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { faces, palette, typeScale } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { countBetween, MAX_QUANTITY } from '../../rules/orders';
import { orNull } from '../../rules/problems';
import IconTile from '../IconTile';

function Stepper({ label, value, onChange, problem, least = 1, most = MAX_QUANTITY }) {
  const { t } = useWords();
  const count = orNull(() => countBetween(least, most)(value)) ?? least;
  const step = (by, icon, name) => (
    <IconTile
      repeatable
      icon={icon}
      label={`${t(name)}: ${label}`}
      onPress={() => onChange(String(Math.min(most, Math.max(least, count + by))))}
    />
  );
  return (
    <View style={styles.stepper}>
      {step(-1, 'remove', 'form.fewer')}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        style={[styles.count, problem && styles.invalid]}
      />
      {step(1, 'add', 'form.more')}
    </View>
  );
}

export default memo(Stepper);

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  count: {
    width: 44,
    padding: 0,
    textAlign: 'center',
    fontFamily: faces.bold,
    fontSize: typeScale.title.size,
    color: palette.ink,
  },
  invalid: { color: palette.danger },
});
