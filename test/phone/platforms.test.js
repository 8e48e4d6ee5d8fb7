// What Android and iOS do differently. This file runs under both.
import { impactAsync } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Platform } from 'react-native';
import { listFiles } from '../../src/services/device/files';
import * as show from '../../src/utils/show';
import { dueIn, shopWithOrder, startShop } from '../journeys/shops';
import { user } from './user';

test('marking one order done ticks, is announced, and renders no other row', async () => {
  await startShop(user, async (shop, ali) => {
    for (let order = 0; order < 3; order += 1) await shop.order(ali, dueIn(0));
  });
  await user.seeButton('Mark done: #3 Ali Raza');
  const rowRenders = jest.spyOn(show, 'showItems');
  await user.tap('Mark done: #1 Ali Raza');
  await user.seeButton('Mark delivered: #1 Ali Raza');
  expect([...new Set(rowRenders.mock.calls.map(([, , order]) => order.orderNo))]).toEqual([1]);
  rowRenders.mockRestore();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['#1 Ali Raza is done']] : [],
  );
});

test('a day is picked in the calendar', async () => {
  const steps = await shopWithOrder(user);
  await user.open('Ali Raza');
  await user.tap('Edit');
  await user.pickDate('Other day', '2098-01-05');
  await steps.save();
  await user.see('Delivery date: 5 Jan 2098');
});

test('an order is dialled and texted, and a PDF that cannot be shared is kept', async () => {
  await shopWithOrder(user);
  await user.open('Ali Raza');
  expect(await user.linkFrom('Call')).toBe('tel:03001234567');
  await user.tap('Mark done');
  await user.see('Marked done');
  await user.tap('Message');
  expect(await user.linkFrom('SMS')).toMatch(
    Platform.OS === 'ios' ? 'sms:03001234567&body=Assalam%20' : 'sms:03001234567?body=Assalam%20',
  );
  shareAsync.mockRejectedValue(new Error('No share sheet'));
  await user.tap('Receipt');
  await user.see(/^The file was made, but/);
  expect(await listFiles('pdf')).toEqual(['receipt-1.pdf']);
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 298,
    height: 420,
    margins: { top: 17, right: 17, bottom: 17, left: 17 },
    base64: true,
    textZoom: 100,
    html: expect.stringContaining('url(data:font/ttf;base64,'),
  });
});
