import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, palette, space, TOUCH_TARGET } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { FRACTION_KEYS } from '../../rules/keypad';
import { directionProps } from '../../services/device/direction';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function Key({ value, label = value, tinted, disabled, onKey, style, children }) {
  return (
    <Touch
      repeatable
      label={label}
      disabled={disabled}
      onPress={() => onKey(value)}
      style={[styles.key, tinted && styles.tinted, disabled && styles.off, style]}
    >
      {children ?? (
        <AppText
          variant={label === value ? 'title' : 'label'}
          color={tinted ? palette.brand : palette.ink}
          maxFontSizeMultiplier={1.1}
          centered
        >
          {label}
        </AppText>
      )}
    </Touch>
  );
}

/** The app's own keys, in the same places in both languages. `save` takes the last corner. */
function Keypad({ unit, onKey, save }) {
  const { t } = useWords();
  return (
    <View {...directionProps('ltr', styles.column)}>
      <View style={styles.row}>
        <View style={[styles.column, styles.digits]}>
          {DIGIT_ROWS.map((digits, row) => (
            <View key={row} style={styles.row}>
              {digits.map((digit) => (
                <Key key={digit} value={digit} onKey={onKey} />
              ))}
              <Key
                tinted
                value={FRACTION_KEYS[row]}
                disabled={unit === 'cm' && FRACTION_KEYS[row] !== '½'}
                onKey={onKey}
              />
            </View>
          ))}
        </View>
        <View style={[styles.column, layout.fill]}>
          <Key
            tinted
            value="erase"
            label={t('measurements.erase')}
            onKey={onKey}
            style={styles.short}
          >
            <Icon name="backspace-outline" />
          </Key>
          <Key tinted value="next" label={t('measurements.next')} onKey={onKey} />
        </View>
      </View>
      <View style={styles.row}>
        <Key value="." onKey={onKey} />
        <Key value="0" onKey={onKey} />
        <View style={styles.save}>{save}</View>
      </View>
    </View>
  );
}

export default memo(Keypad);

const styles = StyleSheet.create({
  column: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  // A basis for the gaps inside, so that all five columns are equally wide.
  digits: { flexGrow: 4, flexBasis: 3 * space.xs },
  save: { flexGrow: 3, flexBasis: 2 * space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.tile,
    backgroundColor: palette.page,
  },
  short: { maxHeight: TOUCH_TARGET },
  tinted: { backgroundColor: palette.brandTint },
  off: { opacity: 0.3 },
});
