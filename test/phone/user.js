// Drives the real app under Jest with the same steps that browserUser.js gives the browser.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Dimensions, I18nManager, Linking, Platform, Share, StyleSheet, View } from 'react-native';
import App from '../../App';
import { DIRECTION_MARKS } from '../../scripts/drive/steps';
import { phoneStorage } from '../../scripts/node/phoneStorage';
import { closeRegister } from '../../src/services/startUp';
import { cacheFile, contentsOf, factsOf, resetDevice, settleDirection } from './device';
import { setOnline, startNetwork, stopNetwork } from './network';
import { controls, isWorded, labelOf, pause, shown, texts, until } from './screen';

let launches = 0;
function freshApp() {
  settleDirection();
  return (
    <View>
      <App key={(launches += 1)} />
    </View>
  );
}

const { error: complain } = console;
beforeEach(async () => {
  resetDevice();
  await startNetwork();
  reloadAppAsync.mockImplementation(async () => screen.rerender(freshApp()));
  // Reads and timers finish by themselves here, between the steps that React is told about.
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!/act\(/.test(message)) complain(message, ...rest);
  });
});
afterEach(async () => {
  stopNetwork();
  await closeRegister();
});

// Nothing is laid out under Jest, so each control is given a place of its own, one under another.
const places = [];
function placeOf(node) {
  if (!places.includes(node)) places.push(node);
  return { pageX: 100, pageY: 100 * (places.indexOf(node) + 1) };
}
afterEach(() => (places.length = 0));

function isShielded({ pageX, pageY }) {
  const shield = screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  if (!shield) return false;
  const { transform, height } = StyleSheet.flatten(shield.props.style);
  const x = Dimensions.get('window').width / 2 + transform[0].translateX;
  return x === pageX && transform[1].translateY + height / 2 === pageY;
}

/** A touch that the shield is under goes no further. */
function touch(node, place = placeOf(node)) {
  if (!isShielded(place)) fireEvent.press(node, { nativeEvent: place });
}

const isReady = (node) => !node.props.accessibilityState?.disabled && !isShielded(placeOf(node));

/** A dialog covers the screen, so its controls come first. */
const control = (role, name) =>
  until(`the ${role} ${name}`, () => controls(role, name).slice(-1).find(isReady));

const tap = async (name) => touch(await control('button', name));

const inputs = (label) => shown((node) => node.type === 'TextInput' && labelOf(node) === label);

async function firstArgument(mock, button) {
  mock.mockClear();
  await tap(button);
  return (await until(`${button} to hand something over`, () => mock.mock.calls))[0][0];
}

export const user = {
  tap,
  choose: async (name) => touch(await control('radio', name)),
  tick: async (name) => touch(await control('checkbox', name)),
  open: async (words) => touch((await until(words, () => texts(words)))[0]),
  see: (words) => until(words, () => texts(words)),
  notSee: (words) => until(`${words} to go`, () => texts(words).length === 0),
  seeButton: (name) => until(`the button ${name}`, () => controls('button', name)),
  seeLabel: (label) => until(label, () => shown((node) => isWorded(labelOf(node), label))),
  seeTyped: (label, value) =>
    until(`${value} in ${label}`, () => inputs(label).at(-1)?.props.value === value),
  seeDirection: (direction) =>
    until(direction, () => I18nManager.getConstants().isRTL === (direction === 'rtl')),
  goOffline: () => act(() => setOnline(false)),
  goOnline: () => act(() => setOnline(true)),
  linkFrom: (button) => firstArgument(Linking.openURL, button),
  sharedText: async (button) =>
    (await firstArgument(jest.spyOn(Share, 'share').mockResolvedValue({}), button)).message,
  backUp: async () => fileURLToPath(await firstArgument(shareAsync, 'Back up')),

  /** Starts the app, with whatever `prepare` has put on the phone. */
  async start(prepare, language) {
    await prepare?.();
    if (language) I18nManager.forceRTL(language === 'ur');
    render(freshApp());
  },
  async restart() {
    await pause(400);
    await closeRegister();
    screen.rerender(freshApp());
  },
  /** Android builds the screens anew in the same JavaScript, as after a change of font size. */
  remount: () => screen.rerender(freshApp()),
  async type(label, text) {
    fireEvent.changeText((await until(label, () => inputs(label))).at(-1), text);
  },
  /** Two touches at one place, where the button `next` has come to be by the second. */
  async doubleTap(name, next) {
    const first = await control('button', name);
    touch(first);
    touch((await user.seeButton(next)).at(-1), placeOf(first));
  },
  async takePhoto() {
    await tap('Take photo');
    await user.seeButton('Remove photo');
  },
  /** Opens a thumbnail full size, checks the photo, and closes it. */
  async seePhoto(size) {
    const pictures = (folder) =>
      until(`a picture from ${folder}`, () =>
        shown((node) => node.type === 'Image' && node.props.source.uri.includes(`/${folder}/`)),
      );
    const { width, height } = factsOf((await pictures('thumbnails'))[0].props.source.uri);
    expect(Math.max(width, height)).toBe(192);
    await tap('Open photo');
    expect(factsOf((await pictures('photos'))[0].props.source.uri)).toEqual({
      ...size,
      format: 'jpeg',
    });
    await tap('Close');
  },
  async pickDate(label, day) {
    await tap(label);
    const picker =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    act(() => picker.onValueChange({}, new Date(`${day}T00:30`)));
  },
  async pickFile(button, file) {
    fs.copyFileSync(file, phoneStorage.path('outside', 'picked'));
    getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => ({
      assets: [
        {
          uri: copyToCacheDirectory ? cacheFile(fs.readFileSync(file)) : 'content://outside/picked',
        },
      ],
    }));
    await tap(button);
  },
  /** The text of the PDF that reached the share sheet. */
  async printed(button) {
    const uri = await firstArgument(shareAsync, button);
    expect(uri).toMatch(/\/[a-z-]+-[\d-]+\.pdf$/);
    return contentsOf(uri)
      .replace(/<[^>]*>/g, ' ')
      .replace(DIRECTION_MARKS, '')
      .replace(/&#(\d+);/g, (entity, code) => String.fromCharCode(code));
  },
};
