import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import MainButton from '../../components/MainButton';
import MeasurementGrid from '../../components/MeasurementGrid';
import OrderList from '../../components/orders/OrderList';
import Page from '../../components/Page';
import Photo from '../../components/Photo';
import QuietButton from '../../components/QuietButton';
import Section from '../../components/Section';
import Touch from '../../components/Touch';
import { space } from '../../constants/theme';
import { useLookup, usePagedLookup } from '../../hooks/useLookup';
import { useOpenLink } from '../../hooks/useOpenLink';
import { callLink } from '../../rules/links';
import { getCustomer } from '../../services/register/customers';
import { listMeasurementSets } from '../../services/register/measurementSets';
import { listOrders } from '../../services/register/orderLists';
import { leftToRight } from '../../utils/script';

async function getCustomerPage(sql, id) {
  const customer = await getCustomer(sql, id);
  return customer && { ...customer, sets: await listMeasurementSets(sql, id) };
}

function CustomerDetails({ customer, hasOrders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const measure = (garmentTypeId) =>
    navigation.push('Measurements', { customerId: customer.id, garmentTypeId });
  return (
    <View style={[layout.content, styles.details]}>
      <Card>
        <View style={[layout.row, styles.person]}>
          <Photo
            name={customer.photoUri}
            label={t('photo.title')}
            size={72}
            icon="person-outline"
          />
          <AppText variant="title">{customer.name}</AppText>
        </View>
        <QuietButton
          tinted
          icon="call-outline"
          label={leftToRight(customer.phone)}
          name={`${t('customer.call')}: ${customer.phone}`}
          onPress={() => openLink(callLink(customer.phone))}
        />
        {customer.notes && <AppText>{customer.notes}</AppText>}
      </Card>
      <Section title={t('measurements.title')}>
        {customer.sets.map((set) => (
          <Touch key={set.id} onPress={() => measure(set.garmentTypeId)}>
            <MeasurementGrid set={set} />
          </Touch>
        ))}
        <QuietButton
          tinted
          icon="resize-outline"
          label={t('measurements.add')}
          onPress={() => measure()}
        />
      </Section>
      <Section title={t('orders.title')} note={hasOrders ? null : t('orders.none')} />
    </View>
  );
}

export default function CustomerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const view = useMemo(() => ({ customerId: id, latestFirst: true }), [id]);
  const lookup = useLookup(getCustomerPage, id);
  const orders = usePagedLookup(listOrders, view);
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('CustomerForm', { id }),
  };
  const newOrder = (
    <MainButton
      icon="add"
      label={t('order.new')}
      onPress={() => navigation.push('OrderForm', { customerId: id })}
    />
  );
  return (
    <Page title={t('order.customer')} action={lookup.data && edit} footer={lookup.data && newOrder}>
      <Loaded lookup={lookup}>
        {(customer) => (
          <Loaded lookup={orders}>
            {(rows) => (
              <OrderList
                lookup={orders}
                view={view}
                ListHeaderComponent={
                  <CustomerDetails customer={customer} hasOrders={rows.length > 0} />
                }
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: space.sm },
  person: { gap: space.md },
});
