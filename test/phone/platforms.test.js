// What Android and iOS do differently. This file runs under both.
import { act } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Linking,
  Platform,
  StyleSheet,
} from 'react-native';
import { typeset } from '../../src/components/typeset';
import { palette } from '../../src/constants/theme';
import { listFiles } from '../../src/services/device/files';
import * as show from '../../src/utils/show';
import { dueIn, shopWithCustomer, shopWithOrder, startShop } from '../journeys/shops';
import { pause, texts } from './screen';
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

test('cancelling a call says nothing on iOS, and a missing dialler is named on Android', async () => {
  await shopWithOrder(user);
  await user.open('Ali Raza');
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await user.linkFrom('Call');
  await pause(50);
  expect(texts(/no app that can open/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('Android gets room in the text for the top stroke of a leading ک', () => {
  const { runs, style } = typeset('کمر', 'caption', palette.ink);
  const { lineHeight, fontSize } = StyleSheet.flatten(style);
  expect([runs[0].startsWith('\u2002'), lineHeight / fontSize >= 2.9]).toEqual(
    Array(2).fill(Platform.OS === 'android'),
  );
});

describe('with the keyboard open', () => {
  const KEYBOARD = 300;
  const NAVIGATION_BAR = 48;

  // Android reports the keyboard without the navigation bar that it also covers.
  const showKeyboard = () =>
    act(() =>
      Platform.OS === 'ios'
        ? DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: KEYBOARD } })
        : DeviceEventEmitter.emit('keyboardDidShow', {
            endCoordinates: { height: KEYBOARD - NAVIGATION_BAR },
          }),
    );

  /** What keeps a button from the bottom of the screen: the offsets of all the views around it. */
  async function clearanceOf(name) {
    let clearance = 0;
    for (let node = (await user.seeButton(name)).at(-1); node; node = node.parent) {
      const {
        marginBottom = 0,
        paddingBottom = 0,
        bottom = 0,
      } = (typeof node.type === 'string' && StyleSheet.flatten(node.props.style)) || {};
      clearance += marginBottom + paddingBottom + bottom;
    }
    return clearance;
  }

  async function expectJustAboveKeyboard(name, slack = 16) {
    showKeyboard();
    const above = (await clearanceOf(name)) - KEYBOARD;
    expect([name, above >= 0 && above <= slack]).toEqual([name, true]);
  }

  test("every form's button stands just above it, with no inset in between", async () => {
    const steps = await shopWithCustomer(user);
    for (const [opener, button] of [
      ['Edit', 'Save'],
      ['New order', 'Save'],
      ['Add measurements', 'Next'],
    ]) {
      await user.tap(opener);
      await expectJustAboveKeyboard(button);
      await steps.back();
    }
    await steps.home();
    await user.tap('Settings');
    for (const [opener, button] of [
      ['Shop profile', 'Save'],
      ['Contact us', 'Send'],
    ]) {
      await user.tap(opener);
      await expectJustAboveKeyboard(button);
      await steps.back();
    }
  });

  test("Undo and a dialog's buttons are above it, and a dialog without a field puts it away", async () => {
    await shopWithOrder(user);
    await user.tap('Orders');
    await user.type('Search', 'ali');
    await user.tap('Mark done: #1 Ali Raza');
    await expectJustAboveKeyboard('Undo', 100);
    await user.open('#1');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await user.tap('Receive payment');
    dismiss.mockClear();
    await expectJustAboveKeyboard('Cancel');
    await user.tap('Cancel');
    expect(dismiss).not.toHaveBeenCalled();
    await user.tap('Delete');
    await user.see('Delete #1 Ali Raza?');
    expect(dismiss).toHaveBeenCalled();
  });
});
