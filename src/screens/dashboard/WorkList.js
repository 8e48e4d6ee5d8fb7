import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef } from 'react';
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

/** The counts come from `dashboard` and change at once. The rows come from `steady`, and wait. */
function WorkList({ dashboard, steady, moved, limits, onLimits, onToggle, onDeliver }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const list = useRef(null);
  const { counts } = dashboard;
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
        return (
          <OrderRow
            {...order}
            movedTo={moved[order.id]}
            today={steady.today}
            onOpen={open}
            onToggle={onToggle}
            onDeliver={order.section === 'ready' ? onDeliver : undefined}
          />
        );
      case 'counts':
        return (
          <CountCards
            customers={counts.customers}
            pending={counts.pending}
            completed={counts.completed}
          />
        );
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
            text={`${t('accounts.owed')}: ${showRupees(t, counts.owedAfterDelivery)}`}
            onPress={() => navigation.navigate('Accounts')}
          />
        );
      case 'heading':
        return <ListHeading section={section} counts={counts} />;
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
        return <WeekBars week={dashboard.week} />;

      default:
        return <DayState state={type} />;
    }
  }

  return <PagedList ref={list} data={items} getItemType={typeOf} renderItem={renderItem} />;
}

export default memo(WorkList);
