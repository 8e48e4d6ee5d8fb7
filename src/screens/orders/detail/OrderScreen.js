import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import BelowTheFold from '../../../components/BelowTheFold';
import { layout } from '../../../components/layout';
import Loaded from '../../../components/Loaded';
import DeliveryPrompt from '../../../components/orders/DeliveryPrompt';
import PaymentPrompt from '../../../components/orders/PaymentPrompt';
import Page from '../../../components/Page';
import Photo from '../../../components/Photo';
import QuietButton from '../../../components/QuietButton';
import Section from '../../../components/Section';
import { useWords } from '../../../context/WordsContext';
import { useLookup } from '../../../hooks/useLookup';
import { EVENTS_AT_A_TIME, getOrderPage } from '../../../services/register/orderPage';
import { showOrderName, showOrderNo } from '../../../utils/show';
import { DiscountPrompt, RefundPrompt } from './AmountPrompts';
import DeleteOrder from './DeleteOrder';
import NewDatePrompt from './NewDatePrompt';
import OrderMeasurements from './OrderMeasurements';
import OrderMessage from './OrderMessage';
import OrderSummary from './OrderSummary';
import StatusActions from './StatusActions';
import Timeline from './Timeline';

const OrderPayment = ({ order, onClose }) => {
  const { t } = useWords();
  return <PaymentPrompt name={showOrderName(t, order)} orders={[order]} onClose={onClose} />;
};

const DIALOGS = {
  delivery: DeliveryPrompt,
  payment: OrderPayment,
  discount: DiscountPrompt,
  refund: RefundPrompt,
  newDate: NewDatePrompt,
  message: OrderMessage,
};

/** What is seldom needed stands below the timeline and the measurements. */
function RareActions({ order, onAsk }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const startFrom = (params) => navigation.push('OrderForm', params);
  return (
    <View style={layout.chips}>
      <QuietButton
        tinted
        icon="repeat"
        label={t('order.again')}
        onPress={() => startFrom({ againId: order.id })}
      />
      {order.status === 'delivered' && (
        <QuietButton
          tinted
          icon="cut-outline"
          label={t('order.alteration')}
          onPress={() => startFrom({ altersId: order.id })}
        />
      )}
      {order.totalPrice > 0 && (
        <QuietButton
          tinted
          icon="pricetag-outline"
          label={t('payment.discount')}
          onPress={() => onAsk('discount')}
        />
      )}
      {order.advancePaid > 0 && (
        <QuietButton
          tinted
          icon="cash-outline"
          label={t('payment.refund')}
          onPress={() => onAsk('refund')}
        />
      )}
    </View>
  );
}

export default function OrderScreen({ navigation, route }) {
  const { t } = useWords();
  const { id } = route.params;
  const [latest, setLatest] = useState(EVENTS_AT_A_TIME);
  const lookup = useLookup(getOrderPage, { id, latest });
  const [asking, setAsking] = useState(null);
  const order = lookup.data;
  const Dialog = DIALOGS[asking];
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.push('OrderForm', { id }),
  };
  return (
    <Page
      title={order ? t('order.title', { number: showOrderNo(order.orderNo) }) : ''}
      action={order && edit}
      footer={
        order &&
        order.status !== 'delivered' && (
          <StatusActions order={order} onDeliver={() => setAsking('delivery')} />
        )
      }
    >
      <Loaded lookup={lookup}>
        {() => (
          <ScrollView contentContainerStyle={layout.content}>
            <OrderSummary order={order} onAsk={setAsking} />
            <Timeline order={order} onEarlier={() => setLatest(latest + 5 * EVENTS_AT_A_TIME)} />
            <BelowTheFold>
              <OrderMeasurements order={order} />
              {order.photoUri && (
                <Section title={t('photo.reference')}>
                  <Photo name={order.photoUri} label={t('photo.reference')} />
                </Section>
              )}
              <RareActions order={order} onAsk={setAsking} />
              <DeleteOrder order={order} />
            </BelowTheFold>
            {Dialog && (
              <Dialog
                order={order}
                onMoved={() => setAsking('message')}
                onClose={() => setAsking(null)}
              />
            )}
          </ScrollView>
        )}
      </Loaded>
    </Page>
  );
}
