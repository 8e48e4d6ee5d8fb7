import { readSupportMessage } from '../../rules/records';

export const listSupportMessages = (sql) =>
  sql.all('SELECT * FROM supportMessage ORDER BY sequence DESC');

export const firstQueuedMessage = (sql) =>
  sql.first("SELECT * FROM supportMessage WHERE status = 'queued' ORDER BY sequence LIMIT 1");

export const queueSupportMessage = (sql, typed) =>
  sql.insert('supportMessage', {
    ...readSupportMessage(typed),
    id: sql.newId(),
    status: 'queued',
    createdAt: sql.now,
  });

export const setMessageStatus = (sql, id, status) => sql.update('supportMessage', id, { status });
