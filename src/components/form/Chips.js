import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../../constants/theme';
import AppText from '../AppText';
import Touch from '../Touch';

/** One choice among `options`, each `{ value, label }`. */
export default function Chips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.value}
            repeatable
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <AppText
                variant={isChosen ? 'label' : 'detail'}
                color={isChosen ? palette.onBrand : palette.ink}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
});
