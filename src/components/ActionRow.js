import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { layout } from './layout';
import Touch from './Touch';

export default function ActionRow({ icon, label, hint, onPress }) {
  return (
    <Touch
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <View style={styles.tile}>
        <Icon name={icon} />
      </View>
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        {hint && (
          <AppText variant="caption" color={palette.muted}>
            {hint}
          </AppText>
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.ms },
  tile: { padding: space.ms, borderRadius: corners.tile, backgroundColor: palette.brandTint },
});
