import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { corners, palette, space } from '../../../constants/theme';
import { amountsOf } from '../../../rules/money';
import { showRupees } from '../../../utils/show';

export default function MoneyStrip({ order }) {
  const { t } = useTranslation();

  return (
    <View style={styles.strip}>
      {Object.entries(amountsOf(order)).map(([name, amount]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(`money.${name}`)}: ${showRupees(t, amount)}`}
          style={styles.cell}
        >
          <AppText variant="caption" color={palette.muted}>
            {t(`money.${name}`)}
          </AppText>
          <AppText variant="strong">{showRupees(t, amount)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corners.field,
    backgroundColor: palette.page,
  },
  cell: { flexGrow: 1, alignItems: 'center' },
});
