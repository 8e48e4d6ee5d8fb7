import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { shielded } from './TapShield';

/** A row, tile or key that is pressed. `repeatable` is for those where two quick taps mean two presses. */
export default function Touch({ label, onPress, repeatable, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={repeatable ? () => onPress() : shielded(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
