// Released, and so frozen: a backup's schema is compared with what these statements make.

const TABLES = `
CREATE TABLE shop (
  id TEXT PRIMARY KEY CHECK (id = 'shop'),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  address TEXT,
  phone TEXT,
  language TEXT NOT NULL CHECK (language IN ('ur', 'en')),
  defaultUnit TEXT NOT NULL CHECK (defaultUnit IN ('in', 'cm')),
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE customer (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  searchName TEXT NOT NULL,
  phone TEXT NOT NULL,
  phoneNormalized TEXT NOT NULL,
  photoUri TEXT,
  notes TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE garmentType (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
  isRemoved INTEGER NOT NULL DEFAULT 0 CHECK (isRemoved IN (0, 1)),
  sortOrder INTEGER NOT NULL
) STRICT;

CREATE TABLE measurementSet (
  id TEXT PRIMARY KEY,
  customerId TEXT NOT NULL REFERENCES customer ON DELETE CASCADE,
  garmentTypeId TEXT NOT NULL REFERENCES garmentType,
  unit TEXT NOT NULL CHECK (unit IN ('in', 'cm')),
  "values" TEXT NOT NULL CHECK (json_valid("values")),
  notes TEXT,
  updatedAt INTEGER NOT NULL,
  UNIQUE (customerId, garmentTypeId)
) STRICT;

CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  orderNo INTEGER NOT NULL UNIQUE,
  customerId TEXT NOT NULL REFERENCES customer ON DELETE CASCADE,
  garmentTypeId TEXT REFERENCES garmentType,
  garmentLabel TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 99),
  measurementSnapshot TEXT CHECK (measurementSnapshot IS NULL OR json_valid(measurementSnapshot)),
  notes TEXT,
  photoUri TEXT,
  orderDate TEXT NOT NULL,
  deliveryDate TEXT NOT NULL CHECK (deliveryDate >= orderDate),
  status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'delivered')),
  totalPrice INTEGER NOT NULL CHECK (totalPrice BETWEEN 0 AND 10000000),
  advancePaid INTEGER NOT NULL CHECK (advancePaid BETWEEN 0 AND totalPrice),
  completedAt INTEGER CHECK ((completedAt IS NULL) = (status = 'pending')),
  deliveredAt INTEGER CHECK ((deliveredAt IS NOT NULL) = (status = 'delivered')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE orderEvent (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  orderId TEXT NOT NULL REFERENCES orders ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('placed', 'edited', 'paid', 'done', 'reopened', 'delivered')),
  at INTEGER NOT NULL,
  note TEXT NOT NULL CHECK (json_valid(note))
) STRICT;

CREATE TABLE supportMessage (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  body TEXT NOT NULL,
  replyPhone TEXT,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE draft (
  routeKey TEXT PRIMARY KEY,
  depth INTEGER NOT NULL,
  route TEXT NOT NULL CHECK (json_valid(route)),
  typed TEXT NOT NULL CHECK (json_valid(typed)),
  photoUri TEXT
) STRICT;

CREATE TABLE registerState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastOrderNo INTEGER NOT NULL DEFAULT 0,
  notBackedUpSince INTEGER,
  replacedCopy TEXT
) STRICT;
INSERT INTO registerState (id) VALUES (1);

CREATE TABLE tally (
  kind TEXT PRIMARY KEY,
  count INTEGER NOT NULL DEFAULT 0,
  owed INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO tally (kind) VALUES ('customers'), ('pending'), ('done'), ('delivered');
`;

const INDEXES = `
CREATE INDEX customerByName ON customer (searchName, phoneNormalized);
CREATE INDEX customerByPhone ON customer (phoneNormalized);
CREATE INDEX customerByPhoto ON customer (photoUri) WHERE photoUri IS NOT NULL;
CREATE INDEX ordersByDate ON orders (deliveryDate, orderNo, status, customerId);
CREATE INDEX ordersPending ON orders (deliveryDate, orderNo, customerId) WHERE status = 'pending';
CREATE INDEX ordersReady ON orders (completedAt, orderNo) WHERE status = 'done';
CREATE INDEX ordersByCustomer ON orders (customerId, deliveryDate, orderNo, status);
CREATE INDEX ordersByPhoto ON orders (photoUri) WHERE photoUri IS NOT NULL;
CREATE INDEX eventsByOrder ON orderEvent (orderId);
`;

const addToTally = `UPDATE tally SET count = count + 1, owed = owed + NEW.totalPrice - NEW.advancePaid
  WHERE kind = NEW.status;`;
const takeFromTally = `UPDATE tally SET count = count - 1, owed = owed - OLD.totalPrice + OLD.advancePaid
  WHERE kind = OLD.status;`;
const noteWork = (column) =>
  `UPDATE registerState SET notBackedUpSince = NEW.${column} WHERE notBackedUpSince IS NULL;`;

// Tallies make the Dashboard's counts cost the same after ten years as on the first day.
const TRIGGERS = `
CREATE TRIGGER customerAdded AFTER INSERT ON customer BEGIN
  UPDATE tally SET count = count + 1 WHERE kind = 'customers';
  ${noteWork('updatedAt')}
END;
CREATE TRIGGER customerChanged AFTER UPDATE ON customer BEGIN ${noteWork('updatedAt')} END;
CREATE TRIGGER customerDeleted AFTER DELETE ON customer BEGIN
  UPDATE tally SET count = count - 1 WHERE kind = 'customers';
END;
CREATE TRIGGER setAdded AFTER INSERT ON measurementSet BEGIN ${noteWork('updatedAt')} END;
CREATE TRIGGER setChanged AFTER UPDATE ON measurementSet BEGIN ${noteWork('updatedAt')} END;
CREATE TRIGGER orderAdded AFTER INSERT ON orders BEGIN ${addToTally} END;
CREATE TRIGGER orderChanged AFTER UPDATE ON orders BEGIN ${takeFromTally} ${addToTally} END;
CREATE TRIGGER orderDeleted AFTER DELETE ON orders BEGIN ${takeFromTally} END;
CREATE TRIGGER eventAdded AFTER INSERT ON orderEvent BEGIN ${noteWork('at')} END;
CREATE TRIGGER eventIsFinal BEFORE UPDATE ON orderEvent BEGIN
  SELECT RAISE(ABORT, 'Timeline entries are never rewritten');
END;
`;

const PRESETS = `
INSERT INTO garmentType (id, name, isPreset, sortOrder) VALUES
  ('shalwar-kameez', 'Shalwar kameez', 1, 0),
  ('kurta-pajama', 'Kurta pajama', 1, 1),
  ('waistcoat-suit', 'Waistcoat suit', 1, 2),
  ('sherwani', 'Sherwani', 1, 3),
  ('pant-shirt', 'Pant shirt', 1, 4),
  ('ladies-suit', 'Ladies'' suit', 1, 5),
  ('frock', 'Frock', 1, 6),
  ('maxi', 'Maxi', 1, 7),
  ('lehenga', 'Lehenga', 1, 8),
  ('blouse', 'Blouse', 1, 9);
`;

export const version1 = [TABLES, INDEXES, TRIGGERS, PRESETS];
