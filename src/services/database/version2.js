// Holds only literals, so that it can be frozen as it stands when format 2 is released.

// Work is now dated by the connection, once for each transaction, whichever table it touched.
const WORK = `
DROP TRIGGER customerAdded;
DROP TRIGGER customerChanged;
DROP TRIGGER setAdded;
DROP TRIGGER setChanged;
DROP TRIGGER eventAdded;
CREATE TRIGGER customerAdded AFTER INSERT ON customer BEGIN
  UPDATE tally SET count = count + 1 WHERE kind = 'customers';
END;

ALTER TABLE registerState RENAME TO oldState;
CREATE TABLE registerState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastOrderNo INTEGER NOT NULL,
  notBackedUpSince INTEGER,
  revision INTEGER NOT NULL DEFAULT 0,
  workedAt INTEGER NOT NULL,
  customersDeleted INTEGER NOT NULL DEFAULT 0,
  searchKeysVersion INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO registerState (id, lastOrderNo, notBackedUpSince, workedAt)
  SELECT id, lastOrderNo, notBackedUpSince, (SELECT coalesce(max(at), 0) FROM (
    SELECT createdAt AS at FROM shop
    UNION ALL SELECT max(updatedAt) FROM customer
    UNION ALL SELECT max(updatedAt) FROM measurementSet
    UNION ALL SELECT max(updatedAt) FROM orders))
  FROM oldState;
DROP TABLE oldState;

DROP TRIGGER customerDeleted;
CREATE TRIGGER customerDeleted AFTER DELETE ON customer BEGIN
  UPDATE tally SET count = count - 1 WHERE kind = 'customers';
  UPDATE registerState SET customersDeleted = customersDeleted + 1;
END;
`;

// A form may now hold several photos, which are found in its text.
const DRAFTS = `
ALTER TABLE draft RENAME TO oldDraft;
CREATE TABLE draft (
  routeKey TEXT PRIMARY KEY,
  depth INTEGER NOT NULL,
  route TEXT NOT NULL CHECK (json_valid(route)),
  typed TEXT NOT NULL CHECK (json_valid(typed))
) STRICT;
INSERT INTO draft SELECT routeKey, depth, route, typed FROM oldDraft;
DROP TABLE oldDraft;
`;

// Without the list of types, so that a new one needs no rebuild.
const TIMELINE = `
ALTER TABLE orderEvent RENAME TO oldEvent;
CREATE TABLE orderEvent (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  type TEXT NOT NULL,
  at INTEGER NOT NULL,
  note TEXT NOT NULL CHECK (json_valid(note))
) STRICT;
INSERT INTO orderEvent SELECT * FROM oldEvent;
DROP TABLE oldEvent;
CREATE INDEX eventsByOrder ON orderEvent (orderId);
CREATE TRIGGER eventIsFinal BEFORE UPDATE ON orderEvent BEGIN
  SELECT RAISE(ABORT, 'Timeline entries are never rewritten');
END;
`;

const ORDERS = `
ALTER TABLE orders ADD COLUMN slipNo INTEGER;
ALTER TABLE orders ADD COLUMN discount INTEGER NOT NULL DEFAULT 0;
ALTER TABLE orders ADD COLUMN piecesTaken INTEGER NOT NULL DEFAULT 0;
ALTER TABLE orders ADD COLUMN styles TEXT NOT NULL DEFAULT '[]';
ALTER TABLE orders ADD COLUMN altersId TEXT REFERENCES orders ON DELETE SET NULL;
CREATE INDEX ordersBySlip ON orders (slipNo) WHERE slipNo IS NOT NULL;
CREATE INDEX ordersByAltered ON orders (altersId) WHERE altersId IS NOT NULL;
CREATE INDEX ordersReadyByDate ON orders (deliveryDate, orderNo, customerId) WHERE status = 'done';
CREATE INDEX ordersPriced ON orders (garmentTypeId, orderNo) WHERE totalPrice > 0 AND altersId IS NULL;
`;

// Format 1 held its money in events. Once more had been paid, an edit changed the sum of it all,
// and so is an adjustment and not a correction of the advance.
const PAYMENTS = `
CREATE TABLE payment (
  sequence INTEGER PRIMARY KEY,
  orderId TEXT REFERENCES orders ON DELETE SET NULL,
  eventNo INTEGER NOT NULL,
  receiptNo INTEGER NOT NULL,
  kind TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount <> 0),
  day TEXT NOT NULL,
  at INTEGER NOT NULL,
  isTakenBack INTEGER NOT NULL DEFAULT 0 CHECK (isTakenBack IN (0, 1))
) STRICT;

INSERT INTO payment (orderId, eventNo, receiptNo, kind, amount, day, at)
SELECT orderId, sequence, sequence, kind, amount, date(at / 1000, 'unixepoch', 'localtime'), at
FROM (
  SELECT orderId, sequence, at,
    CASE type WHEN 'placed' THEN 'advance' WHEN 'paid' THEN 'payment' ELSE iif(
      EXISTS (SELECT 1 FROM orderEvent AS earlier WHERE earlier.orderId = event.orderId
              AND earlier.sequence < event.sequence AND earlier.type = 'paid'),
      'adjustment', 'correction') END AS kind,
    CASE type WHEN 'placed' THEN note ->> 'advance' WHEN 'paid' THEN note ->> 'amount' ELSE (
      SELECT (value ->> 'to') - (value ->> 'from') FROM json_each(note, '$.changes')
      WHERE value ->> 'field' = 'advancePaid') END AS amount
  FROM orderEvent AS event WHERE type IN ('placed', 'paid', 'edited'))
WHERE amount <> 0 ORDER BY sequence;

CREATE INDEX paymentsByOrder ON payment (orderId);
CREATE INDEX paymentsByReceipt ON payment (receiptNo);
CREATE INDEX paymentsByDay ON payment (day, receiptNo);
`;

async function checkMoneyMoved(sql) {
  const astray = await sql.first(
    `SELECT 1 FROM orders
     WHERE advancePaid <> (SELECT total(amount) FROM payment WHERE orderId = orders.id) LIMIT 1`,
  );
  if (astray) throw new Error("An order's payments do not add up to what it has received");
}

const bookPayment = (sign) => `
  UPDATE orders SET advancePaid = advancePaid ${sign} NEW.amount WHERE id = NEW.orderId;
  INSERT INTO takings VALUES (NEW.day, ${sign}NEW.amount)
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount;`;

const owes = (row) => `${row}.status = 'delivered' AND ${row}.totalPrice > ${row}.advancePaid`;
const addDebt = `
  INSERT INTO debt SELECT NEW.customerId, NEW.totalPrice - NEW.advancePaid WHERE ${owes('NEW')}
    ON CONFLICT DO UPDATE SET owed = owed + excluded.owed;`;
const takeDebt = `
  UPDATE debt SET owed = owed - OLD.totalPrice + OLD.advancePaid
    WHERE customerId = OLD.customerId AND ${owes('OLD')};
  DELETE FROM debt WHERE customerId = OLD.customerId AND owed = 0;`;

// Only these triggers write advancePaid. Takings and debts are sums that make Accounts cost the
// same in any shop.
const ACCOUNTS = `
CREATE TABLE takings (day TEXT PRIMARY KEY, amount INTEGER NOT NULL) STRICT;
INSERT INTO takings SELECT day, sum(amount) FROM payment GROUP BY day;
CREATE TRIGGER paymentAdded AFTER INSERT ON payment BEGIN ${bookPayment('+')} END;
CREATE TRIGGER paymentTakenBack AFTER UPDATE OF isTakenBack ON payment BEGIN ${bookPayment('-')} END;
CREATE TRIGGER paymentIsFinal BEFORE UPDATE OF kind, amount, day, at ON payment BEGIN
  SELECT RAISE(ABORT, 'Payments are never rewritten');
END;

CREATE TABLE debt (customerId TEXT PRIMARY KEY, owed INTEGER NOT NULL) STRICT;
INSERT INTO debt SELECT customerId, sum(totalPrice - advancePaid) FROM orders
  WHERE ${owes('orders')} GROUP BY customerId;
CREATE INDEX debtsBySize ON debt (owed);
CREATE TRIGGER debtAdded AFTER INSERT ON orders WHEN ${owes('NEW')} BEGIN ${addDebt} END;
CREATE TRIGGER debtChanged AFTER UPDATE ON orders WHEN ${owes('OLD')} OR ${owes('NEW')}
  BEGIN ${takeDebt} ${addDebt} END;
CREATE TRIGGER debtDeleted AFTER DELETE ON orders WHEN ${owes('OLD')} BEGIN ${takeDebt} END;
`;

const MEASUREMENTS = `
ALTER TABLE garmentType ADD COLUMN fields TEXT;
ALTER TABLE garmentType ADD COLUMN styleSet TEXT;
INSERT INTO garmentType (id, name, isPreset, sortOrder)
  SELECT 'waistcoat', 'Waistcoat', 1, (SELECT count(*) FROM garmentType)
  WHERE NOT EXISTS (
    SELECT 1 FROM garmentType WHERE lower(replace(name, ' ', '')) IN ('waistcoat', 'واسکٹ'));

ALTER TABLE measurementSet ADD COLUMN styles TEXT NOT NULL DEFAULT '[]';
CREATE TABLE measurementVersion (
  sequence INTEGER PRIMARY KEY,
  setId TEXT NOT NULL REFERENCES measurementSet ON DELETE CASCADE,
  unit TEXT NOT NULL,
  "values" TEXT NOT NULL CHECK (json_valid("values")),
  styles TEXT NOT NULL,
  notes TEXT,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX versionsBySet ON measurementVersion (setId);
`;

// The keys are filled in after the migration, by whatever rules the app has by then.
const SEARCH = `
ALTER TABLE customer ADD COLUMN bookNo TEXT;
ALTER TABLE customer ADD COLUMN bookKey TEXT;
ALTER TABLE customer ADD COLUMN searchWords TEXT NOT NULL DEFAULT '';
ALTER TABLE customer ADD COLUMN searchNotes TEXT;
CREATE INDEX customerByBook ON customer (bookKey) WHERE bookKey IS NOT NULL;
CREATE INDEX customerByNotes ON customer (searchNotes) WHERE searchNotes IS NOT NULL;
CREATE TABLE nameSound (
  customerId TEXT NOT NULL REFERENCES customer ON DELETE CASCADE,
  skeleton TEXT NOT NULL,
  sound TEXT NOT NULL
) STRICT;
CREATE INDEX soundsBySkeleton ON nameSound (skeleton, sound, customerId);
CREATE INDEX soundsByCustomer ON nameSound (customerId);
`;

async function orderDraft(sql, { picked, ...params }, old) {
  const { customerId, orderDate, deliveryDate, status, advancePaid, totalPrice, ...line } = old;
  // The old form's advance was all the money received.
  const { later } = await sql.first(
    "SELECT total(amount) AS later FROM payment WHERE orderId = $id AND kind IN ('payment', 'adjustment')",
    { id: params.id ?? '' },
  );
  const advance =
    later !== 0 && Number(advancePaid) >= later ? String(advancePaid - later) : advancePaid;
  const lines = [{ key: 0, customerId: null, styles: null, price: totalPrice, ...line }];
  return { params, typed: { customerId, orderDate, deliveryDate, status, advance, lines } };
}

async function measurementsDraft(sql, { customerId, isForOrder }, old) {
  const { garmentTypeId, unit, notes, ...typed } = old;
  const stored = await sql.first(
    `SELECT name, unit, "values" FROM garmentType LEFT JOIN measurementSet
       ON garmentTypeId = garmentType.id AND customerId = $customerId
     WHERE garmentType.id = $garmentTypeId`,
    { customerId, garmentTypeId },
  );
  // The old form could stand on a saved set without showing its numbers.
  const saved = stored?.unit === unit ? Object.entries(JSON.parse(stored.values)) : [];
  const filled = [...saved, ...Object.entries(typed)].filter(([, value]) => value !== '');
  const values = Object.fromEntries(filled.map(([field, value]) => [field, String(value)]));
  const garment = stored?.name ?? '';
  return {
    params: { customerId, garment, forLine: isForOrder ? 0 : undefined },
    typed: { garment, unit, values, styles: [], notes },
  };
}

const customerDraft = async (sql, { isForOrder, ...params }, typed) => ({
  params: { ...params, forField: isForOrder ? 'customerId' : undefined },
  typed,
});

const DRAFT_CONVERTERS = {
  OrderForm: orderDraft,
  Measurements: measurementsDraft,
  CustomerForm: customerDraft,
};

/** A draft is a form's raw state, so it takes the shape of the new form. */
async function convertDrafts(sql) {
  for (const draft of await sql.all('SELECT * FROM draft')) {
    const route = JSON.parse(draft.route);
    const convert = DRAFT_CONVERTERS[route.name];
    if (!convert) continue;
    const { params, typed } = await convert(sql, route.params ?? {}, JSON.parse(draft.typed));
    await sql.run('UPDATE draft SET route = $route, typed = $typed WHERE routeKey = $routeKey', {
      routeKey: draft.routeKey,
      route: JSON.stringify({ ...route, params }),
      typed: JSON.stringify(typed),
    });
  }
}

export const version2 = [
  WORK,
  TIMELINE,
  ORDERS,
  PAYMENTS,
  checkMoneyMoved,
  ACCOUNTS,
  MEASUREMENTS,
  SEARCH,
  DRAFTS,
  convertDrafts,
];
