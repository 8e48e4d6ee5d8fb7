import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button as PaperButton } from 'react-native-paper';
import { space, TOUCH_TARGET } from '../constants/theme';
import Icon from './Icon';
import { shielded } from './TapShield';
import { typeset } from './typeset';

/** Paper's button with the app's type and icons. `name` is what a screen reader says. */
export default function Button({
  label,
  name = label,
  variant,
  color,
  icon,
  busy,
  onPress,
  ...props
}) {
  const type = typeset(label, variant, color);
  const drawIcon = () =>
    busy ? (
      <ActivityIndicator size={18} color={color} aria-hidden />
    ) : (
      <Icon name={icon} size={20} color={color} />
    );
  return (
    <PaperButton
      compact
      accessibilityLabel={name}
      icon={icon || busy ? drawIcon : undefined}
      textColor={color}
      labelStyle={[styles.label, type.style, styles.centered]}
      contentStyle={styles.content}
      onPress={shielded(onPress)}
      {...props}
    >
      {type.runs}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, padding: space.xs },
  label: { marginVertical: 0, marginHorizontal: space.sm, letterSpacing: 0, fontWeight: 'normal' },
  centered: { textAlign: 'center' },
});
