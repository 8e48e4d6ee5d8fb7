import { View } from 'react-native';
import { palette } from '../constants/theme';
import AppText from './AppText';

/** A label over a number, read out as one. */
export default function Figure({ label, value, variant = 'strong', centered, style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <AppText variant="caption" color={palette.muted} centered={centered}>
        {label}
      </AppText>
      <AppText variant={variant} centered={centered}>
        {value}
      </AppText>
    </View>
  );
}
