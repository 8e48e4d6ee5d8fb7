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

export const version2 = [WORK, DRAFTS];
