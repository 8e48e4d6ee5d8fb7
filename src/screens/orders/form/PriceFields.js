import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import TextField from '../../../components/form/TextField';
import { GUTTER, layout } from '../../../components/layout';
import { balanceOf } from '../../../rules/money';
import { parsePrice } from '../../../rules/orders';
import { showRupees } from '../../../utils/show';

function balanceText(t, typed) {
  try {
    return showRupees(t, balanceOf(parsePrice(typed)));
  } catch {
    return '—';
  }
}

export default function PriceFields({ form }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <View style={styles.pair}>
        <TextField
          label={t('order.totalPrice')}
          kind="whole"
          style={layout.fill}
          {...form.field('totalPrice')}
        />
        <TextField
          label={t('order.advancePaid')}
          kind="whole"
          style={layout.fill}
          {...form.field('advancePaid')}
        />
      </View>
      <AppText variant="strong">{`${t('money.balance')}: ${balanceText(t, form.values)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: GUTTER } });
