import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { shieldTap } from './TapShield';

/** Every control is one of these. `repeatable` is for those where two quick taps mean two presses. */
export default function Touch({ label, onPress, repeatable, dims = true, style, ...props }) {
  function press(event) {
    if (!repeatable) shieldTap(event);
    onPress();
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, dims && pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
