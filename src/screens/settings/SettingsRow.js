import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, palette } from '../../constants/theme';

export default function SettingsRow({ icon, label, hint, onPress }) {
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
  row: { gap: 12 },
  tile: { padding: 11, borderRadius: corners.tile, backgroundColor: palette.brandTint },
});
