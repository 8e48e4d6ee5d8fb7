import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../../components/form/Chips';
import Toggle from '../../../components/form/Toggle';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import Loaded from '../../../components/Loaded';
import NoMatch from '../../../components/NoMatch';
import Notice from '../../../components/Notice';
import OrderList from '../../../components/orders/OrderList';
import Page from '../../../components/Page';
import SearchBox from '../../../components/SearchBox';
import { usePagedLookup } from '../../../hooks/useLookup';
import { useTopOnChange } from '../../../hooks/useTopOnChange';
import { isBlank } from '../../../rules/text';
import { listOrders } from '../../../services/register/orderLists';
import { showLongDay } from '../../../utils/show';
import ExportButton from './ExportButton';

const FILTERS = ['all', 'pending', 'done'];

// What is still in the shop is read from the oldest on, and history from the most recent back.
const filtered = (filter) => ({ filter, latestFirst: filter === 'all' || filter === 'done' });

const isSoundAlike = (row) => row.match === 'sound';

export default function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { filter = 'all', day } = route.params ?? {};
  const [view, setView] = useState({ ...filtered(filter), searchText: '', from: day, to: day });
  const change = (changes) => setView({ ...view, ...changes });
  const orders = usePagedLookup(listOrders, view);
  const list = useTopOnChange(view);
  const empty = isBlank(view.searchText) ? (
    <Notice icon="receipt-outline" title={t('orders.none')} />
  ) : (
    <NoMatch searchText={view.searchText} />
  );
  return (
    <Page
      title={day ? showLongDay(t, day) : t('orders.title')}
      action={{
        icon: 'add',
        label: t('order.new'),
        onPress: () => navigation.navigate('OrderForm'),
      }}
      footer={
        <ExportButton
          view={view}
          isEmpty={orders.data?.every(isSoundAlike)}
          hasSoundAlikes={orders.data?.some(isSoundAlike)}
        />
      }
    >
      <SearchBox
        hint={t('orders.searchHint')}
        value={view.searchText}
        onChange={(searchText) => change({ searchText })}
      >
        <View style={layout.ends}>
          <Chips
            label={t('order.status')}
            options={FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
            value={view.filter === 'ready' ? 'done' : view.filter}
            onChange={(value) => change(filtered(value))}
          />
          <IconTile
            repeatable
            icon={view.latestFirst ? 'arrow-down' : 'arrow-up'}
            label={t(view.latestFirst ? 'orders.latestFirst' : 'orders.earliestFirst')}
            onPress={() => change({ latestFirst: !view.latestFirst })}
          />
        </View>
        {(view.filter === 'done' || view.filter === 'ready') && (
          <Toggle
            label={t('orders.filters.ready')}
            value={view.filter === 'ready'}
            onChange={(isOn) => change(filtered(isOn ? 'ready' : 'done'))}
          />
        )}
      </SearchBox>
      <Loaded lookup={orders}>
        {() => <OrderList ref={list} lookup={orders} view={view} ListEmptyComponent={empty} />}
      </Loaded>
    </Page>
  );
}
