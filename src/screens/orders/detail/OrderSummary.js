import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import Pill from '../../../components/Pill';
import QuietButton from '../../../components/QuietButton';
import Touch from '../../../components/Touch';
import { palette } from '../../../constants/theme';
import { useRegister } from '../../../context/RegisterContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { callLink } from '../../../rules/links';
import { balanceOf } from '../../../rules/money';
import { exportReceipt } from '../../../services/documents/exportPdf';
import { showDay, showItems } from '../../../utils/show';
import LinkedOrders from './LinkedOrders';
import MoneyStrip from './MoneyStrip';

/** `onAsk` opens one of the page's dialogs by name. */
export default function OrderSummary({ order, onAsk }) {
  const navigation = useNavigation();
  const context = useDocumentContext();
  const { t } = context;
  const { register } = useRegister();
  const openLink = useOpenLink();
  const { attempt, isBusy } = useAttempt();
  const dated = (field) => `${t(`order.${field}`)}: ${showDay(t, order[field], context.today)}`;
  return (
    <Card>
      <View style={layout.row}>
        <Touch
          style={layout.fill}
          onPress={() => navigation.push('Customer', { id: order.customerId })}
        >
          <AppText variant="heading">{order.customerName}</AppText>
          <AppText variant="detail" color={palette.muted}>
            {order.customerPhone}
          </AppText>
        </Touch>
        <IconTile
          icon="call-outline"
          label={t('customer.call')}
          onPress={() => openLink(callLink(order.customerPhone))}
        />
        <IconTile
          icon="chatbubble-outline"
          label={t('message.title')}
          onPress={() => onAsk('message')}
        />
      </View>
      <View>
        <View style={layout.ends}>
          <AppText variant="strong">{showItems(t, context.language, order)}</AppText>
          <Pill tone={order.status}>{t(`status.${order.status}`)}</Pill>
        </View>
        <View style={layout.ends}>
          <AppText variant="detail">{dated('deliveryDate')}</AppText>
          <AppText variant="detail" color={palette.muted}>
            {dated('orderDate')}
          </AppText>
        </View>
      </View>
      {order.notes && <AppText>{order.notes}</AppText>}
      <MoneyStrip order={order} />
      <View style={layout.chips}>
        {balanceOf(order) > 0 && (
          <QuietButton tinted label={t('payment.receive')} onPress={() => onAsk('payment')} />
        )}
        {order.status === 'pending' && (
          <QuietButton tinted label={t('order.newDate')} onPress={() => onAsk('newDate')} />
        )}
        <QuietButton
          tinted
          label={t('order.cuttingSlip')}
          onPress={() => navigation.navigate('CuttingSlip', { id: order.id })}
        />
        <QuietButton
          tinted
          busy={isBusy}
          label={t('order.receipt')}
          onPress={() => attempt(() => exportReceipt(context, register, order.id), 'pdfFailed')}
        />
      </View>
      <LinkedOrders linked={order.linked} />
    </Card>
  );
}
