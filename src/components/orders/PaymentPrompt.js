import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useFields } from '../../hooks/useFields';
import { useWrite } from '../../hooks/useWrite';
import { balanceOf, parsePayment } from '../../rules/money';
import { parseFields } from '../../rules/problems';
import { oneOf } from '../../rules/text';
import { tick } from '../../services/device/feedback';
import { moveOrder, receivePayment } from '../../services/register/orderStatus';
import { showBalanceSentence, showOrderName, showRupees } from '../../utils/show';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';
import Prompt from '../Prompt';

function amountReceived(order, shares, typed) {
  if (balanceOf(order) === 0) return null;
  const { share } = parseFields({ share: oneOf(shares) }, typed);
  if (share === 'part')
    return parseFields({ amount: (text) => parsePayment(text, order) }, typed).amount;
  return share === 'all' ? balanceOf(order) : null;
}

/** Asks how much was received, either on its own or as the order is handed over. */
export default function PaymentPrompt({ order, isDelivery, onClose }) {
  const { t } = useTranslation();
  const write = useWrite();
  const showToast = useToast();
  // At a delivery nothing is preselected: a hurried tap must not write off what is owed.
  const fields = useFields({ share: isDelivery ? null : 'part', amount: '' });
  const shares = isDelivery ? ['all', 'part', 'nothing'] : ['all', 'part'];
  const balance = balanceOf(order);
  const name = showOrderName(t, order);
  const title = t(isDelivery ? 'moves.markDelivered' : 'payment.receive');

  async function save(typed) {
    const amount = amountReceived(order, shares, typed);
    await write((tx) =>
      isDelivery
        ? moveOrder(tx, order.id, 'delivered', amount)
        : receivePayment(tx, order.id, amount),
    );
    tick();
    onClose();
    showToast({
      text: isDelivery
        ? t('moves.delivered', { order: name })
        : t('payment.received', { amount: showRupees(t, amount) }),
    });
  }

  return (
    <Prompt
      title={`${title}: ${name}`}
      text={showBalanceSentence(t, balance)}
      hasField={balance > 0}
      failure={fields.failure}
      confirm={{ label: title, onPress: () => fields.trySave(save) }}
      onCancel={onClose}
    >
      {balance > 0 && (
        <ChoiceField
          label={t('payment.question')}
          options={shares.map((value) => ({ value, label: t(`payment.${value}`) }))}
          {...fields.field('share')}
        />
      )}
      {fields.values.share === 'part' && (
        <TextField label={t('payment.amount')} kind="whole" autoFocus {...fields.field('amount')} />
      )}
    </Prompt>
  );
}
