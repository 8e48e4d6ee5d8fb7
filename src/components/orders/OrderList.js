import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToday } from '../../context/TodayContext';
import { useRowRefresh } from '../../hooks/useLookup';
import { useStatusMoves, useSteadyRows } from '../../hooks/useStatusMoves';
import { listOrders } from '../../services/register/orderLists';
import MatchHeading from '../MatchHeading';
import PagedList from '../PagedList';
import OrderRow from './OrderRow';

/** The pages of orders that `lookup` reads for `view`, each with the one-tap toggle. */
export default function OrderList({ lookup, view, ...props }) {
  const navigation = useNavigation();
  const today = useToday();
  const { isHolding, moved, toggle } = useStatusMoves(useRowRefresh(listOrders, view));
  const rows = useSteadyRows(lookup.data, isHolding, view);
  const open = useCallback((id) => navigation.push('Order', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => (
      <>
        {item.heading && <MatchHeading match={item.heading} />}
        <OrderRow
          {...item}
          movedTo={moved[item.id]}
          today={today}
          onOpen={open}
          onToggle={toggle}
        />
      </>
    ),
    [moved, open, today, toggle],
  );
  return <PagedList lookup={lookup} data={rows} renderItem={renderItem} {...props} />;
}
