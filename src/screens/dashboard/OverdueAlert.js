import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { GUTTER, layout } from '../../components/layout';
import Touch from '../../components/Touch';
import { corners, tones } from '../../constants/theme';

/** Says on the first screenful that orders are late, however many are due today. */
export default function OverdueAlert({ count, onPress }) {
  const { t } = useTranslation();
  const { ink } = tones.late;
  return (
    <Touch onPress={onPress} style={styles.target}>
      <View style={[layout.row, styles.alert]}>
        <Icon name="alert-circle-outline" size={20} color={ink} />
        <AppText variant="label" color={ink} style={layout.fill}>
          {t('dashboard.overdueAlert', { count })}
        </AppText>
        <Icon name="arrow-down" size={18} color={ink} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: GUTTER, justifyContent: 'center' },
  alert: {
    minHeight: 40,
    paddingHorizontal: GUTTER,
    borderRadius: corners.field,
    backgroundColor: tones.late.ground,
  },
});
