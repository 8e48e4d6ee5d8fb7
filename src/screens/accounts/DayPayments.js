import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Loaded from '../../components/Loaded';
import QuietButton from '../../components/QuietButton';
import { palette } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useLookup } from '../../hooks/useLookup';
import { listReceipts } from '../../services/register/accounts';
import { showLongDay, showOrderNos, showPayer } from '../../utils/show';
import MoneyRow from './MoneyRow';

const AT_FIRST = 5;

export default function DayPayments({ day }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [shown, setShown] = useState(AT_FIRST);
  const lookup = useLookup(listReceipts, { from: day, limit: shown + 1 });

  const renderReceipt = ({ receiptNo, kind, amount, orderId, orderNos, names }) => (
    <MoneyRow
      key={receiptNo}
      title={showPayer(t, { names })}
      detail={[t(`accounts.kinds.${kind}`), showOrderNos(t, orderNos)].filter(Boolean).join(' · ')}
      amount={amount}
      onPress={orderId ? () => navigation.push('Order', { id: orderId }) : undefined}
    />
  );

  return (
    <Loaded lookup={lookup}>
      {(receipts) => (
        <View>
          {receipts.length === 0 && (
            <AppText color={palette.muted} centered>
              {t('accounts.noPayments')}
            </AppText>
          )}
          {receipts.slice(0, shown).map(renderReceipt)}
          {receipts.length > shown && (
            <QuietButton
              icon="chevron-down"
              label={t('common.more')}
              name={`${t('common.more')}: ${showLongDay(t, day)}`}
              onPress={() => setShown(shown + 50)}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}
