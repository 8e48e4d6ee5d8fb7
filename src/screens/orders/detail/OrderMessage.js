import { useState } from 'react';
import Chips from '../../../components/form/Chips';
import MessagePrompt from '../../../components/MessagePrompt';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useLookup } from '../../../hooks/useLookup';
import { messageKinds, messageText } from '../../../services/documents/messages';
import { getReceipt } from '../../../services/register/slips';

export default function OrderMessage({ order, onClose }) {
  const context = useDocumentContext();
  const { t, today } = context;
  const slip = useLookup(getReceipt, order.id).data;
  const [chosen, setChosen] = useState(null);
  if (!slip) return null;
  const kinds = messageKinds(order, today);
  const kind = chosen ?? kinds[0];
  const text = messageText(context, kind, { ...slip, name: order.customerName });
  return (
    <MessagePrompt phone={order.customerPhone} text={text} onClose={onClose}>
      {kinds.length > 1 && (
        <Chips
          label={t('message.title')}
          options={kinds.map((value) => ({ value, label: t(`message.kinds.${value}`) }))}
          value={kind}
          onChange={setChosen}
        />
      )}
    </MessagePrompt>
  );
}
