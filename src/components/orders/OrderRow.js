import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { balanceOf } from '../../rules/money';
import { showBalance } from '../../rules/moneyWords';
import { daysLate, daysWaiting } from '../../rules/status';
import { showDay, showItems, showOrderName, showOrderNo } from '../../utils/show';
import AppText from '../AppText';
import { layout } from '../layout';
import Pill from '../Pill';
import Touch from '../Touch';
import StatusKey from './StatusKey';

function badgeFor(t, order, section, today) {
  if (!section) return { tone: order.status, text: t(`status.${order.status}`) };
  if (section === 'overdue')
    return { tone: 'late', text: t('order.daysLate', { count: daysLate(order, today) }) };
  if (section !== 'ready') return null;
  const count = daysWaiting(order, today);
  return {
    tone: 'done',
    text: count === 0 ? t('order.readyToday') : t('order.daysWaiting', { count }),
  };
}

function keyFor(t, order, { onToggle, onDeliver }) {
  const named = (action) => `${t(`moves.${action}`)}: ${showOrderName(t, order)}`;
  if (onDeliver)
    return {
      icon: 'bag-check-outline',
      label: named('markDelivered'),
      onPress: () => onDeliver(order),
    };
  const isFilled = order.status === 'done';
  return {
    icon: 'checkmark',
    isFilled,
    label: named(isFilled ? 'reopen' : 'markDone'),
    onPress: () => onToggle(order),
  };
}

/**
 * The order's columns come as props of their own, so that a row renders again only when its own
 * order changes. `section` is set on the Dashboard, and `movedTo` just after a tap.
 */
function OrderRow({ section, movedTo, today, onOpen, onToggle, onDeliver, ...order }) {
  const { t, language } = useWords();
  const badge = badgeFor(t, order, section, today);
  const balance = balanceOf(order);
  const isOwedAfterDelivery = order.status === 'delivered' && balance > 0;
  const isLate = !section && daysLate(order, today) > 0;
  return (
    <View style={layout.listRow}>
      <Touch onPress={() => onOpen(order.id)} style={styles.summary}>
        <View style={styles.number}>
          <AppText variant="badge" color={palette.brand} centered>
            {showOrderNo(order.orderNo)}
          </AppText>
        </View>
        <View style={layout.fill}>
          <View style={layout.ends}>
            <AppText variant="strong">{order.customerName}</AppText>
            {badge && (
              <Pill tone={badge.tone} style={movedTo && styles.unseen}>
                {badge.text}
              </Pill>
            )}
            {movedTo && (
              <Pill tone={movedTo} style={styles.overlaid}>
                {t(`status.${movedTo}`)}
              </Pill>
            )}
          </View>
          <View style={layout.ends}>
            <AppText variant="detail" color={palette.muted}>
              {showItems(t, language, order)}
            </AppText>
            <AppText
              variant={isOwedAfterDelivery ? 'label' : 'detail'}
              color={isOwedAfterDelivery ? palette.danger : palette.muted}
            >
              {showBalance(t, order)}
            </AppText>
          </View>
          {order.status === 'done' && order.piecesTaken > 0 && (
            <AppText variant="caption" color={palette.muted}>
              {t('order.piecesTakenOf', { taken: order.piecesTaken, of: order.quantity })}
            </AppText>
          )}
          {!section && (
            <AppText variant="caption" color={isLate ? palette.danger : palette.muted}>
              {t(isLate ? 'order.wasDue' : 'order.due', {
                day: showDay(t, order.deliveryDate, today),
              })}
            </AppText>
          )}
        </View>
      </Touch>
      {order.status !== 'delivered' && (
        <StatusKey
          {...keyFor(t, { ...order, status: movedTo ?? order.status }, { onToggle, onDeliver })}
          justTapped={Boolean(movedTo)}
        />
      )}
    </View>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  // The new status lies over the row, whose height must not change while taps may still come.
  unseen: { opacity: 0 },
  overlaid: { position: 'absolute', end: 0 },
  number: {
    minWidth: 44,
    height: 44,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: corners.tile,
    backgroundColor: palette.brandTint,
  },
});
