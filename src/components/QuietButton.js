import { StyleSheet } from 'react-native';
import { corners, palette, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';

export default function QuietButton({
  label,
  name = label,
  icon,
  tinted,
  color = palette.brand,
  style,
  ...props
}) {
  return (
    <Touch label={name} style={[styles.button, tinted && styles.tinted, style]} {...props}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} centered>
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: corners.field,
  },
  tinted: {
    backgroundColor: palette.brandTint,
    flexGrow: 1,
    borderWidth: 1,
    borderColor: palette.line,
  },
});
