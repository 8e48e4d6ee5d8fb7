import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import IconTile from '../../components/IconTile';
import MessagePrompt from '../../components/MessagePrompt';
import { useToday } from '../../context/TodayContext';
import { useWords } from '../../context/WordsContext';
import { useDocumentContext } from '../../hooks/useDocumentContext';
import { useLookup } from '../../hooks/useLookup';
import { messageText } from '../../services/documents/messages';
import { listOwing } from '../../services/register/orderMoney';
import { dayOf, daysBetween } from '../../utils/days';
import MoneyRow from './MoneyRow';

function Reminder({ id, name, phone, onClose }) {
  const context = useDocumentContext();
  const orders = useLookup(listOwing, id).data;
  return orders ? (
    <MessagePrompt
      phone={phone}
      text={messageText(context, 'owing', { name, orders })}
      onClose={onClose}
    />
  ) : null;
}

function DebtorRow({ id, name, phone, owed, orders, since }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const [isReminding, setReminding] = useState(false);
  const days = t('accounts.days', { count: Math.max(0, daysBetween(dayOf(since), today)) });
  return (
    <MoneyRow
      title={name}
      detail={`${t('accounts.orders', { count: orders })} · ${days}`}
      amount={owed}
      onPress={() => navigation.push('Customer', { id })}
    >
      <IconTile
        icon="chatbubble-outline"
        label={`${t('accounts.remind')}: ${name}`}
        onPress={() => setReminding(true)}
      />
      {isReminding && (
        <Reminder id={id} name={name} phone={phone} onClose={() => setReminding(false)} />
      )}
    </MoneyRow>
  );
}

export default memo(DebtorRow);
