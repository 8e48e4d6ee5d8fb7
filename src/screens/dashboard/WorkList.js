import { useNavigation } from '@react-navigation/native';
import { createContext, memo, useCallback, useMemo, useRef } from 'react';
import OrderRow from '../../components/orders/OrderRow';
import PagedList from '../../components/PagedList';
import { useWords } from '../../context/WordsContext';
import { mayAnimate } from '../../services/device/feedback';
import { LONG_WAIT_DAYS } from '../../services/register/dashboard';
import { showRupees } from '../../utils/show';
import AlertLine from './AlertLine';
import CountCards from './CountCards';
import DayState from './DayState';
import ListHeading from './ListHeading';
import MoreRows from './MoreRows';
import { dashboardItems, MORE_AT_A_TIME, SHORT_LIMITS } from './sections';
import WeekBars from './WeekBars';

const typeOf = (item) => item.type;

// What a tap changes goes past the list, which then has nothing to render or measure.
const Live = createContext(null);
const live = (render) => <Live.Consumer>{render}</Live.Consumer>;

const SteadyList = memo(function SteadyList({ steady, limits, onLimits, onToggle, onDeliver }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const list = useRef(null);
  const items = useMemo(() => dashboardItems(steady), [steady]);
  const open = useCallback((id) => navigation.navigate('Order', { id }), [navigation]);

  function scrollTo(section, animated) {
    const index = items.findIndex((item) => item.type === 'heading' && item.section === section);
    return list.current.scrollToIndex({ index, animated });
  }

  function renderItem({ item: { type, section, order, ...item } }) {
    const setLimit = (limit) => onLimits({ ...limits, [section]: limit });
    switch (type) {
      case 'order':
        return live(({ moved }) => (
          <OrderRow
            {...order}
            movedTo={moved[order.id]}
            today={steady.today}
            onOpen={open}
            onToggle={onToggle}
            onDeliver={order.section === 'ready' ? onDeliver : undefined}
          />
        ));
      case 'counts':
        return live(({ counts }) => (
          <CountCards
            customers={counts.customers}
            pending={counts.pending}
            completed={counts.completed}
          />
        ));
      case 'overdueAlert':
        return (
          <AlertLine
            tone="late"
            icon="alert-circle-outline"
            endIcon="arrow-down"
            text={t('dashboard.overdueAlert', { count: steady.counts.overdue })}
            onPress={() => scrollTo('overdue', mayAnimate())}
          />
        );
      case 'longWaits':
        return (
          <AlertLine
            tone="pending"
            icon="hourglass-outline"
            text={t('dashboard.longWaits', {
              count: steady.counts.longWaits,
              days: LONG_WAIT_DAYS,
            })}
            onPress={() => navigation.navigate('Orders', { filter: 'ready' })}
          />
        );
      case 'debt':
        return (
          <AlertLine
            tone="delivered"
            icon="wallet-outline"
            text={`${t('accounts.owed')}: ${showRupees(t, steady.counts.owedAfterDelivery)}`}
            onPress={() => navigation.navigate('Accounts')}
          />
        );
      case 'heading':
        return live(({ counts }) => <ListHeading section={section} counts={counts} />);
      case 'more':
        return (
          <MoreRows
            section={section}
            hidden={item.hidden}
            onMore={() => setLimit(limits[section] + MORE_AT_A_TIME)}
            onFewer={
              item.canShorten &&
              (() => scrollTo(section, false).then(() => setLimit(SHORT_LIMITS[section])))
            }
          />
        );
      case 'week':
        return live(({ week }) => <WeekBars week={week} />);
      default:
        return <DayState state={type} />;
    }
  }

  return <PagedList ref={list} data={items} getItemType={typeOf} renderItem={renderItem} />;
});

/** The counts come from `dashboard` and change at once. The rows come from `steady`, and wait. */
export default function WorkList({ dashboard: { counts, week }, moved, ...props }) {
  const value = useMemo(() => ({ counts, week, moved }), [counts, week, moved]);
  return (
    <Live value={value}>
      <SteadyList {...props} />
    </Live>
  );
}
