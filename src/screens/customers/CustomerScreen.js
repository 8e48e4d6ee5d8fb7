import { useMemo } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import MainButton from '../../components/MainButton';
import OrderList from '../../components/orders/OrderList';
import Page from '../../components/Page';
import QuietButton from '../../components/QuietButton';
import { useWords } from '../../context/WordsContext';
import { useLookup, usePagedLookup } from '../../hooks/useLookup';
import { getCustomerPage } from '../../services/register/customerPage';
import { listOrders } from '../../services/register/orderLists';
import CustomerDetails from './CustomerDetails';

export default function CustomerScreen({ navigation, route }) {
  const { t } = useWords();
  const { id } = route.params;
  const view = useMemo(() => ({ customerId: id, latestFirst: true }), [id]);
  const lookup = useLookup(getCustomerPage, id);
  const orders = usePagedLookup(listOrders, view);
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.push('CustomerForm', { id }),
  };
  // Drawn once, when both have answered.
  const isReady = lookup.data && !orders.isPending;
  const againId = lookup.data?.lastOrderId;
  const newOrder = (
    <View style={layout.row}>
      {againId && (
        <QuietButton
          icon="repeat"
          label={t('order.again')}
          onPress={() => navigation.push('OrderForm', { againId, isWholeSlip: true })}
        />
      )}
      <MainButton
        icon="add"
        label={t('order.new')}
        onPress={() => navigation.push('OrderForm', { customerId: id })}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Page title={t('order.customer')} action={isReady && edit} footer={isReady && newOrder}>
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
