import { useState } from 'react';
import Caution from '../../../components/Caution';
import FieldsPrompt from '../../../components/form/FieldsPrompt';
import Pill from '../../../components/Pill';
import QuietButton from '../../../components/QuietButton';
import { useWords } from '../../../context/WordsContext';
import { useFields } from '../../../hooks/useFields';
import { useLookup } from '../../../hooks/useLookup';
import { useWrite } from '../../../hooks/useWrite';
import { listReceipt, takeBack } from '../../../services/register/payments';
import { sumOf } from '../../../utils/collections';
import { showOrderNos, showRupees } from '../../../utils/show';

function TakeBackPrompt({ payment, onClose }) {
  const { t } = useWords();
  const write = useWrite();
  const fields = useFields({});
  const parts = useLookup(listReceipt, payment.receiptNo).data;
  if (!parts?.length) return null;
  const amount = showRupees(t, Math.abs(sumOf(parts, (part) => part.amount)));
  const orders = showOrderNos(t, parts.map(({ orderNo }) => orderNo).reverse());
  return (
    <FieldsPrompt
      danger
      fields={fields}
      title={t('payment.takeBackQuestion', { amount })}
      text={t('payment.takeBackText')}
      label={t('payment.takeBack')}
      save={() => write((tx) => takeBack(tx, payment.receiptNo))}
      onClose={onClose}
    >
      {parts.length > 1 && <Caution>{t('payment.takeBackSpread', { orders })}</Caution>}
    </FieldsPrompt>
  );
}

/** For a payment that was entered by mistake. */
export default function TakeBack({ payment }) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  if (payment.isTakenBack) return <Pill tone="late">{t('timeline.takenBack')}</Pill>;
  return (
    <>
      <QuietButton
        label={t('payment.takeBack')}
        name={`${t('payment.takeBack')}: ${showRupees(t, Math.abs(payment.amount))}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && <TakeBackPrompt payment={payment} onClose={() => setAsking(false)} />}
    </>
  );
}
