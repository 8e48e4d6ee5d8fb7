import ChoiceField from '../../../components/form/ChoiceField';
import FieldsPrompt from '../../../components/form/FieldsPrompt';
import TextField from '../../../components/form/TextField';
import { useWords } from '../../../context/WordsContext';
import { useFields } from '../../../hooks/useFields';
import { useUndoableWrite } from '../../../hooks/useUndoableWrite';
import { parseRupees } from '../../../rules/money';
import { orNull } from '../../../rules/problems';
import { giveDiscount, giveRefund } from '../../../services/register/orderMoney';
import { showOrderName, showRupees } from '../../../utils/show';

function AmountPrompt({ order, kind, fields, save, onClose, children }) {
  const { t } = useWords();
  const writeUndoably = useUndoableWrite();
  const said = ({ amount }) =>
    t(`payment.${kind}Given`, { amount: showRupees(t, orNull(() => parseRupees(amount)) ?? 0) });
  return (
    <FieldsPrompt
      hasField
      fields={fields}
      title={`${t(`payment.${kind}`)}: ${showOrderName(t, order)}`}
      text={t('message.amounts', {
        total: showRupees(t, order.totalPrice),
        received: showRupees(t, order.advancePaid),
      })}
      label={t(`payment.${kind}`)}
      save={(typed, answers) =>
        writeUndoably((tx) => save(tx, order.id, typed, answers), said(typed))
      }
      onClose={onClose}
    >
      <TextField
        label={t('payment.amountOut')}
        kind="whole"
        autoFocus
        {...fields.field('amount')}
      />
      {children}
    </FieldsPrompt>
  );
}

export function DiscountPrompt(props) {
  return (
    <AmountPrompt
      {...props}
      kind="discount"
      fields={useFields({ amount: '' })}
      save={giveDiscount}
    />
  );
}

export function RefundPrompt(props) {
  const { t } = useWords();
  // Money that goes back after a delivery is seldom meant to be owed again.
  const fields = useFields({ amount: '', lowersTotal: props.order.status === 'delivered' });
  const options = [true, false].map((value) => ({
    value,
    label: t(value ? 'payment.lowersTotal' : 'payment.owedAgain'),
  }));
  return (
    <AmountPrompt {...props} kind="refund" fields={fields} save={giveRefund}>
      <ChoiceField
        label={t('payment.afterRefund')}
        options={options}
        {...fields.field('lowersTotal')}
      />
    </AmountPrompt>
  );
}
