import { parseSupportMessage } from '../../rules/records';

export const listSupportMessages = (sql) =>
  sql.all('SELECT * FROM supportMessage ORDER BY sequence DESC');

export const firstQueuedMessage = (sql) =>
  sql.first("SELECT * FROM supportMessage WHERE status = 'queued' ORDER BY sequence LIMIT 1");

export function queueSupportMessage({ sql, now, newId }, typed) {
  const { body, replyPhone } = parseSupportMessage(typed);
  return sql.insert('supportMessage', {
    id: newId(),
    body: typed.details ? `${body}\n\n${typed.details}` : body,
    replyPhone,
    status: 'queued',
    createdAt: now,
  });
}

export const setMessageStatus = (tx, id, status) => tx.sql.update('supportMessage', id, { status });
