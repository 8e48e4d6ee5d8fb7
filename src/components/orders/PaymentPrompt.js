import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { useFields } from '../../hooks/useFields';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { balanceOf, parseReceived, PAYMENT_SHARES, spread } from '../../rules/money';
import { showBalanceSentence } from '../../rules/moneyWords';
import { orNull } from '../../rules/problems';
import { receivePayment } from '../../services/register/orderMoney';
import { sumOf } from '../../utils/collections';
import { showOrderLine, showRupees } from '../../utils/show';
import AppText from '../AppText';
import FieldsPrompt from '../form/FieldsPrompt';
import { layout } from '../layout';
import ShareFields from './ShareFields';

/** Receives one sum towards `orders`. Where they are several, it shows the split before it saves. */
export default function PaymentPrompt({ name, orders, onClose }) {
  const { t, language } = useWords();
  const writeUndoably = useUndoableWrite();
  const fields = useFields({ share: 'part', amount: '' });
  const received =
    orNull(() => parseReceived(fields.values, sumOf(orders, balanceOf), PAYMENT_SHARES)) ?? 0;
  const parts = orders.length > 1 ? spread(received, orders) : [];
  const save = (typed) =>
    writeUndoably(
      (tx) =>
        receivePayment(
          tx,
          orders.map(({ id }) => id),
          typed,
        ),
      t('payment.received', { amount: showRupees(t, received) }),
    );
  return (
    <FieldsPrompt
      hasField
      fields={fields}
      title={`${t('payment.receive')}: ${name}`}
      text={showBalanceSentence(t, orders)}
      label={t('payment.receive')}
      save={save}
      onClose={onClose}
    >
      <ShareFields fields={fields} shares={PAYMENT_SHARES} />
      {parts.map(
        (part, index) =>
          part > 0 && (
            <View key={orders[index].id} style={layout.ends}>
              <AppText variant="detail">{showOrderLine(t, language, orders[index])}</AppText>
              <AppText variant="label">{showRupees(t, part)}</AppText>
            </View>
          ),
      )}
    </FieldsPrompt>
  );
}
