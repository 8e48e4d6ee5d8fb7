import { useCallback, useState } from 'react';
import Loaded from '../../../components/Loaded';
import NoMatch from '../../../components/NoMatch';
import Notice from '../../../components/Notice';
import OrderList from '../../../components/orders/OrderList';
import Page from '../../../components/Page';
import SearchBox from '../../../components/SearchBox';
import { useWords } from '../../../context/WordsContext';
import { usePagedLookup } from '../../../hooks/useLookup';
import { useTopOnChange } from '../../../hooks/useTopOnChange';
import { isBlank } from '../../../rules/text';
import { listOrders } from '../../../services/register/orderLists';
import { showLongDay } from '../../../utils/show';
import ExportButton from './ExportButton';
import Filters, { filtered } from './Filters';

const isSoundAlike = (row) => row.match === 'sound';

export default function OrdersScreen({ navigation, route }) {
  const { t } = useWords();
  const { filter = 'all', day } = route.params ?? {};
  const [view, setView] = useState({ ...filtered(filter), searchText: '', from: day, to: day });
  const change = useCallback((changes) => setView((current) => ({ ...current, ...changes })), []);
  const search = useCallback((searchText) => change({ searchText }), [change]);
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
      <SearchBox hint={t('orders.searchHint')} value={view.searchText} onChange={search}>
        <Filters filter={view.filter} latestFirst={view.latestFirst} onChange={change} />
      </SearchBox>
      <Loaded lookup={orders}>
        {() => <OrderList ref={list} lookup={orders} view={view} ListEmptyComponent={empty} />}
      </Loaded>
    </Page>
  );
}
