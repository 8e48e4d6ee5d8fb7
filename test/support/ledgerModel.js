// A plain model of a shop's orders and money, which shares no code with the app.
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

class Refused extends Error {}

function refuseUnless(isAllowed) {
  if (!isAllowed) throw new Refused();
}

export class LedgerModel {
  state = { orders: [], payments: [], receipts: 0, undo: null };

  get orders() {
    return this.state.orders.filter((order) => !order.isDeleted);
  }
  standing = (matches = () => true) =>
    this.state.payments.filter((payment) => !payment.isTakenBack && matches(payment));
  received = ({ no }) =>
    total(
      this.standing((payment) => payment.no === no),
      ({ amount }) => amount,
    );
  advance = ({ no }) =>
    total(
      this.standing((payment) => payment.no === no && payment.isAdvance),
      ({ amount }) => amount,
    );
  balance = (order) => order.total - this.received(order);

  /** Applies an action, and returns whether the register should accept it. */
  apply(action, now, today) {
    const before = structuredClone(this.state);
    Object.assign(this, { now, today });
    const order = this.state.orders[action.no - 1];
    try {
      refuseUnless(!order?.isDeleted || action.kind === 'delete');
      const isUndoable = this[action.kind](order, action) === 'undoable';
      for (const each of this.orders)
        refuseUnless(
          this.received(each) >= 0 && this.balance(each) >= 0 && this.advance(each) >= 0,
        );
      this.state.undo = isUndoable ? { ...before, undo: null } : null;
      return true;
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      this.state = before;
      return false;
    }
  }

  record(order, amount, more) {
    if (amount !== 0)
      this.state.payments.push({
        no: order.no,
        amount,
        day: this.today,
        receipt: this.state.receipts,
        ...more,
      });
  }
  spread(orders, amount, more) {
    refuseUnless(amount <= total(orders, this.balance));
    this.state.receipts += 1;
    let left = amount;
    for (const order of orders) {
      const part = Math.min(left, this.balance(order));
      this.record(order, part, more);
      left -= part;
    }
  }
  payOut(order, amount) {
    this.state.receipts += 1;
    this.record(order, -amount);
  }
  lower(order, amount) {
    Object.assign(order, { total: order.total - amount, discount: order.discount + amount });
  }
  stand(order, status) {
    if (status === 'pending') order.completedAt = null;
    else if (order.status === 'pending') order.completedAt = this.now;
    if (status !== order.status) order.deliveredAt = status === 'delivered' ? this.now : null;
    order.status = status;
  }

  book(_, { prices, amount, deliveryDate }) {
    const slip = this.state.orders.length + 1;
    const orders = prices.map((price, index) => ({
      no: slip + index,
      slip,
      total: price,
      discount: 0,
      deliveryDate,
      status: 'pending',
      completedAt: null,
      deliveredAt: null,
      taken: 0,
    }));
    this.state.orders.push(...orders);
    this.spread(orders, amount, { isAdvance: true });
  }
  move(order, from, to) {
    if (order.status === to) return undefined;
    refuseUnless(order.status === from);
    this.stand(order, to);
    return 'undoable';
  }
  done = (order) => this.move(order, 'pending', 'done');
  reopened = (order) => this.move(order, 'done', 'pending');
  handOver(order, { share, amount, takesOne }) {
    if (order.status === 'delivered') return undefined;
    refuseUnless(order.status === 'done');
    const balance = this.balance(order);
    const received = balance && { all: balance, nothing: 0, part: amount, discount: amount }[share];
    refuseUnless(share !== 'part' || received > 0 || balance === 0);
    this.spread([order], received);
    const atDelivery = {
      receipt: this.state.receipts,
      discount: share === 'discount' ? balance - received : 0,
    };
    this.lower(order, atDelivery.discount);
    if (takesOne && order.taken === 0) order.taken = 1;
    else this.stand(Object.assign(order, { atDelivery }), 'delivered');
    return 'undoable';
  }
  pay(order, { amount }) {
    refuseUnless(amount > 0);
    this.spread([order], amount);
    return 'undoable';
  }
  payAll(_, { amount }) {
    refuseUnless(amount > 0);
    const isDelivered = (order) => order.status === 'delivered';
    this.spread(
      [...this.orders.filter(isDelivered), ...this.orders.filter((order) => !isDelivered(order))],
      amount,
    );
    return 'undoable';
  }
  takeBack(order) {
    const last = this.standing((payment) => payment.no === order.no).at(-1);
    for (const payment of this.standing(({ receipt }) => receipt === last?.receipt))
      payment.isTakenBack = !this.state.orders[payment.no - 1].isDeleted;
  }
  refund(order, { amount, lowersTotal }) {
    refuseUnless(amount > 0);
    this.payOut(order, amount);
    if (lowersTotal) this.lower(order, amount);
    return 'undoable';
  }
  discount(order, { amount }) {
    refuseUnless(amount > 0 && amount <= order.total);
    this.lower(order, amount);
    this.payOut(order, Math.max(0, -this.balance(order)));
    return 'undoable';
  }
  edit(order, { prices: [price], amount, keepsAdvance, deliveryDate, status = order.status }) {
    refuseUnless(status === order.status || order.status === 'delivered');
    if (status !== order.status) {
      const isOfDelivery = ({ no, receipt }) =>
        no === order.no && receipt === order.atDelivery.receipt;
      for (const payment of this.standing(isOfDelivery)) payment.isTakenBack = true;
      refuseUnless(this.received(order) >= 0);
    }
    const correction = keepsAdvance ? 0 : amount - this.advance(order);
    refuseUnless(correction === 0 || amount <= price);
    this.state.receipts += 1;
    this.record(order, correction, { isAdvance: true });
    Object.assign(order, {
      deliveryDate,
      total: price,
      discount: Math.max(0, order.discount - Math.max(0, price - order.total)),
    });
    if (correction === 0) this.payOut(order, Math.max(0, -this.balance(order)));
    this.stand(order, status);
  }
  undo() {
    refuseUnless(this.state.undo);
    this.state = { ...this.state.undo, receipts: this.state.receipts };
  }
  delete(order, { fate }) {
    if (fate === 'givenBack' && !order.isDeleted) this.payOut(order, this.received(order));
    order.isDeleted = true;
  }
}
