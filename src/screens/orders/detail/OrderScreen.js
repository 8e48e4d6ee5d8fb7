import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AppText from '../../../components/AppText';
import { layout } from '../../../components/layout';
import Loaded from '../../../components/Loaded';
import MeasurementGrid from '../../../components/MeasurementGrid';
import PaymentPrompt from '../../../components/orders/PaymentPrompt';
import Page from '../../../components/Page';
import Photo from '../../../components/Photo';
import Section from '../../../components/Section';
import { palette } from '../../../constants/theme';
import { useLookup } from '../../../hooks/useLookup';
import { getOrderWithTimeline } from '../../../services/register/orders';
import { showOrderNo } from '../../../utils/show';
import DeleteOrder from './DeleteOrder';
import OrderSummary from './OrderSummary';
import StatusActions from './StatusActions';
import Timeline from './Timeline';

export default function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const lookup = useLookup(getOrderWithTimeline, id);
  const [asking, setAsking] = useState(null);
  const order = lookup.data;
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('OrderForm', { id }),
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
            <OrderSummary order={order} onPay={() => setAsking('payment')} />
            <Timeline order={order} />
            <Section title={t('measurements.title')}>
              {order.measurementSnapshot ? (
                <MeasurementGrid set={order.measurementSnapshot} />
              ) : (
                <AppText variant="detail" color={palette.muted}>
                  {t('order.noMeasurements')}
                </AppText>
              )}
            </Section>
            {order.photoUri && (
              <Section title={t('photo.reference')}>
                <Photo name={order.photoUri} label={t('photo.reference')} />
              </Section>
            )}
            <DeleteOrder order={order} />
            {asking && (
              <PaymentPrompt
                order={order}
                isDelivery={asking === 'delivery'}
                onClose={() => setAsking(null)}
              />
            )}
          </ScrollView>
        )}
      </Loaded>
    </Page>
  );
}
