import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { palette, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import RaisedKey from './RaisedKey';

/** `busy` and `resting` both ignore taps; only `disabled` also looks switched off. */
export default function MainButton({
  label,
  icon,
  danger,
  busy,
  resting,
  disabled,
  style,
  onPress,
}) {
  return (
    <RaisedKey
      label={label}
      onPress={onPress}
      disabled={Boolean(busy || resting || disabled)}
      style={[style, disabled && styles.disabled]}
      edgeColor={danger ? palette.dangerEdge : palette.brandEdge}
      faceStyle={[styles.face, danger && styles.danger]}
    >
      {busy && <ActivityIndicator size={18} color={palette.onBrand} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} color={palette.onBrand} />}
      <AppText variant="strong" color={palette.onBrand} centered>
        {label}
      </AppText>
    </RaisedKey>
  );
}

const styles = StyleSheet.create({
  face: {
    backgroundColor: palette.brand,
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
  },
  danger: { backgroundColor: palette.danger },
  disabled: { opacity: 0.5 },
});
