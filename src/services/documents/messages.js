import { balanceOf, hasPrice, moneyOf } from '../../rules/money';
import { showBalanceSentence } from '../../rules/moneyWords';
import { sumOf } from '../../utils/collections';
import {
  showItems,
  showList,
  showOrderNo,
  showOrderNos,
  showRupees,
  showWeekdayAndDay,
} from '../../utils/show';
import { changeIn } from '../register/timeline';

// The app sends none of these itself: each is handed to WhatsApp or the SMS app.

const lineOf = ({ t, language }, order) =>
  t('message.line', { number: showOrderNo(order.orderNo), items: showItems(t, language, order) });

const linesOf = (context, orders) =>
  showList(
    context.t,
    orders.map((order) => lineOf(context, order)),
  );

function booked(context, { orders }) {
  const { t, today } = context;
  const money = moneyOf(orders);
  const priced = (order) =>
    [lineOf(context, order), hasPrice(order) && showRupees(t, order.totalPrice)]
      .filter(Boolean)
      .join(': ');
  const days = [...new Set(orders.map((order) => order.deliveryDate))];
  const amounts = {
    total: showRupees(t, money.totalPrice),
    received: showRupees(t, money.advancePaid),
  };
  return [
    t('message.booked'),
    ...orders.map(priced),
    t('message.due', {
      day: showList(
        t,
        days.map((day) => showWeekdayAndDay(t, day, today)),
      ),
    }),
    hasPrice(money) && t('message.amounts', amounts),
    showBalanceSentence(t, orders),
  ];
}

function delayed(context, { order }) {
  const { t, today } = context;
  const values = {
    orders: lineOf(context, order),
    day: showWeekdayAndDay(t, order.deliveryDate, today),
  };
  // A day that has passed is no promise.
  return [t(order.deliveryDate < today ? 'message.late' : 'message.newDate', values)];
}

function ready(context, { orders }) {
  const { t } = context;
  const [done, pending] = ['done', 'pending'].map((status) =>
    orders.filter((order) => order.status === status),
  );
  return [
    t('message.ready', { orders: linesOf(context, done) }),
    pending.length > 0 && t('message.notReady', { orders: linesOf(context, pending) }),
    showBalanceSentence(t, done),
  ];
}

const owing = ({ t }, { orders }) => {
  const unpaid = orders.filter((order) => order.status === 'delivered' && balanceOf(order) > 0);
  return [
    t('message.owing', {
      amount: showRupees(t, sumOf(unpaid, balanceOf)),
      orders: showOrderNos(
        t,
        unpaid.map((order) => order.orderNo),
      ),
    }),
  ];
};

const thanks = (context, { order }) => [
  context.t('message.thanks', { orders: lineOf(context, order) }),
];

const BODIES = { booked, delayed, ready, owing, thanks };

/** The kinds of message that suit an order, the likeliest first. */
export function messageKinds(order, today) {
  if (order.status === 'done') return ['ready'];
  if (order.status === 'delivered') return [balanceOf(order) > 0 ? 'owing' : 'thanks'];
  const wasMoved = order.events.some((event) => changeIn(event, 'deliveryDate'));
  return wasMoved || order.deliveryDate < today ? ['delayed', 'booked'] : ['booked', 'delayed'];
}

/** `about` holds the customer's `name`, the `order` in question, and the `orders` of its slip. */
export function messageText(context, kind, about) {
  const { t, shop } = context;
  const sentences = [
    t('message.greeting', { customer: about.name }),
    ...BODIES[kind](context, about),
    t('message.signature', { shop: shop.name }),
  ];
  return sentences.filter(Boolean).join(kind === 'booked' ? '\n' : ' ');
}
