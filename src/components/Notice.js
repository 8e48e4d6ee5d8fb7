import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import MainButton from './MainButton';

/** An empty or failed state: an icon, a title, a hint and at most one action. */
export default function Notice({ icon, title, hint, action }) {
  return (
    <View style={styles.notice}>
      <View style={styles.icon}>
        <Icon name={icon} size={30} />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {hint && (
        <AppText variant="detail" color={palette.muted} centered>
          {hint}
        </AppText>
      )}
      {action && <MainButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.sm, padding: space.lg },
  icon: { padding: space.md, borderRadius: corners.card, backgroundColor: palette.brandTint },
  action: { marginTop: space.sm, minWidth: 160, maxWidth: '100%' },
});
