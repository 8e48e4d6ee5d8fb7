import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import {
  listSupportMessages,
  queueSupportMessage,
} from '../../src/services/register/supportMessages';
import { createOutbox } from '../../src/services/support/outbox';
import { SupportSender } from '../../src/services/support/SupportSender';
import { messagesIn } from '../../support-server/inbox';
import { createSupportServer } from '../../support-server/server';
import { openShop } from '../support/shop';
import { StandInSender } from '../support/standInSender';

const MESSAGE = {
  id: 'message-1',
  body: 'السلام علیکم',
  replyPhone: null,
  createdAt: 1799211600000,
};
const POSTED = { ...MESSAGE, createdAt: '2027-01-06T05:00:00.000Z' };

let server;
async function listen(created) {
  server = created;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

describe('the queue', () => {
  let outbox;
  const outboxOf = (shop, sender, onChange = () => {}, retryMs) =>
    (outbox = createOutbox(shop.register, sender, onChange, retryMs));
  afterEach(() => outbox.stop());

  test('is tried again by itself after a 5xx', async () => {
    const shop = await openShop();
    const answers = [503, 500, 204];
    const url = await listen(
      http.createServer((request, response) => response.writeHead(answers.shift()).end()),
    );
    await shop.write(queueSupportMessage, { body: 'Hello' });
    await new Promise((resolve) => outboxOf(shop, new SupportSender(url), resolve, 5).send());
    expect([answers, await shop.query(listSupportMessages)]).toMatchObject([
      [],
      [{ status: 'sent' }],
    ]);
  });
  test.each([
    ['succeed', 'sent'],
    ['refuse', 'failed'],
    ['hang', 'queued'],
    ['unreachable', 'queued'],
  ])('a sender in mode %s leaves a message %s', async (mode, status) => {
    const shop = await openShop();
    await shop.write(queueSupportMessage, { body: 'Hello' });
    await outboxOf(shop, new StandInSender(mode)).send();
    expect(await shop.query(listSupportMessages)).toMatchObject([{ status }]);
  });

  test('is sent in order and once, however many retries overlap', async () => {
    const shop = await openShop();
    const sender = new StandInSender('unreachable');
    const { send } = outboxOf(shop, sender);
    for (const body of ['one', 'two', 'three'])
      await shop.write(queueSupportMessage, { body }).then(send);
    sender.mode = 'succeed';
    await Promise.all([send(), send(), send()]);
    expect(sender.received.map((message) => message.body)).toEqual(['one', 'two', 'three']);
  });
});

describe('the real sender', () => {
  test.each([
    [200, 'sent'],
    [422, 'failed'],
    [503, 'queued'],
    [301, 'queued'],
  ])('reads a %d as %s', async (code, status) => {
    const url = await listen(
      http.createServer((request, response) =>
        response.writeHead(request.url === '/page' ? 200 : code, { location: '/page' }).end(),
      ),
    );
    expect(await new SupportSender(url).send(MESSAGE)).toBe(status);
  });

  test('keeps a message queued on a time-out, a dropped connection, or no address', async () => {
    const url = await listen(
      http.createServer((request) => request.url === '/drop' && request.destroy()),
    );
    const senders = [
      new SupportSender(url, 50),
      new SupportSender(`${url}/drop`),
      new SupportSender(undefined),
    ];
    expect(await Promise.all(senders.map((sender) => sender.send(MESSAGE)))).toEqual([
      'queued',
      'queued',
      'queued',
    ]);
    expect(new SupportSender(url).timeout).toBe(10_000);
  });
});

describe('the support server', () => {
  const files = () => fs.readdirSync(phoneStorage.path('cache'));
  const inbox = () => messagesIn(phoneStorage.path('cache'));

  test('shows a message whole or not at all, at every moment of storing it', async () => {
    const sender = new SupportSender(await listen(createSupportServer(phoneStorage.path('cache'))));
    let status;
    sender.send(MESSAGE).then((answer) => (status = answer));
    while (!status) {
      expect([[], [POSTED]]).toContainEqual(inbox());
      await nextTurn();
    }
    expect([status, inbox()]).toEqual(['sent', [POSTED]]);
  });

  test('stores each id once', async () => {
    const sender = new SupportSender(await listen(createSupportServer(phoneStorage.path('cache'))));
    expect([await sender.send(MESSAGE), await sender.send({ ...MESSAGE, body: 'again' })]).toEqual([
      'sent',
      'sent',
    ]);
    expect(inbox()).toEqual([POSTED]);
    expect(files()).toEqual(['message-1.json']);
  });

  test.each([
    [400, 'POST', 'not JSON'],
    [400, 'POST', 'null'],
    [400, 'POST', { id: '../escape' }],
    [400, 'POST', { body: ' ' }],
    [400, 'POST', { replyPhone: 5 }],
    [400, 'POST', { createdAt: 'soon' }],
    [413, 'POST', { body: 'a'.repeat(16 * 1024) }],
    [405, 'GET', undefined],
  ])('answers %d to a bad %s, with no body (%#)', async (status, method, sent) => {
    const url = await listen(createSupportServer(phoneStorage.path('cache')));
    const response = await fetch(url, {
      method,
      body: typeof sent === 'object' ? JSON.stringify({ ...POSTED, ...sent }) : sent,
    });
    expect([response.status, await response.text(), files()]).toEqual([status, '', []]);
  });
});
