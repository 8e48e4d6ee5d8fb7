import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import Pill from '../../../components/Pill';
import QuietButton from '../../../components/QuietButton';
import Touch from '../../../components/Touch';
import { palette } from '../../../constants/theme';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDocumentContext } from '../../../hooks/useDocumentContext';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { callLink } from '../../../rules/links';
import { balanceOf } from '../../../rules/money';
import { exportReceipt } from '../../../services/documents/exportPdf';
import { leftToRight } from '../../../utils/script';
import { showDay, showItems } from '../../../utils/show';
import MoneyStrip from './MoneyStrip';
import ReadyMessage from './ReadyMessage';

export default function OrderSummary({ order, onPay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useDocumentContext();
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
            {leftToRight(order.customerPhone)}
          </AppText>
        </Touch>
        <IconTile
          icon="call-outline"
          label={t('customer.call')}
          onPress={() => openLink(callLink(order.customerPhone))}
        />
        {order.status === 'done' && <ReadyMessage order={order} />}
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
      <View style={layout.wrap}>
        {balanceOf(order) > 0 && (
          <QuietButton tinted icon="cash-outline" label={t('payment.receive')} onPress={onPay} />
        )}
        <QuietButton
          tinted
          icon="document-text-outline"
          label={t(isBusy ? 'pdf.working' : 'order.receipt')}
          onPress={() => attempt(() => exportReceipt(context, order), 'pdfFailed')}
        />
      </View>
    </Card>
  );
}
