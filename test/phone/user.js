// Drives the real app under Jest with the same steps that e2e/user.js gives the browser.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { I18nManager, Linking, Platform, View } from 'react-native';
import App from '../../App';
import { exactly } from '../journeys/steps';
import { cacheFile, contentsOf, resetDevice, settleDirection } from './device';

configure({ asyncUtilTimeout: 10_000 });

let launches = 0;
function freshApp() {
  settleDirection();
  return (
    <View>
      <App key={(launches += 1)} />
    </View>
  );
}

export const launch = () => render(freshApp());

export const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

const { error: complain, warn } = console;
beforeEach(() => {
  // React Navigation's stack still uses InteractionManager.
  jest
    .spyOn(console, 'warn')
    .mockImplementation((message) => /InteractionManager/.test(message) || warn(message));
  resetDevice();
  onlineManager.setOnline(true);
  reloadAppAsync.mockImplementation(async () => screen.rerender(freshApp()));
  // Reads and timers finish by themselves here, between the steps that React is told about.
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!/act\(/.test(message)) complain(message, ...rest);
  });
});

/** A dialog covers the screen, so its controls come first. */
async function press(role, name) {
  const found = await screen.findAllByRole(role, { name: exactly(name), disabled: false });
  await userEvent.press(found[found.length - 1]);
}

const tap = (name) => press('button', name);

const input = (label) =>
  waitFor(() => {
    const found = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
    expect(found).toHaveLength(1);
    return found[0];
  });

async function firstArgument(mock, button) {
  mock.mockClear();
  await tap(button);
  await waitFor(() => expect(mock).toHaveBeenCalledTimes(1));
  return mock.mock.calls[0][0];
}

export const user = {
  tap,
  choose: (name) => press('radio', name),
  open: async (text) => userEvent.press((await screen.findAllByText(exactly(text)))[0]),
  type: async (label, text) => fireEvent.changeText(await input(label), text),
  see: (text) => screen.findAllByText(exactly(text)),
  notSee: (text) => waitFor(() => expect(screen.queryAllByText(exactly(text)).length).toBe(0)),
  seeButton: (name) => screen.findAllByRole('button', { name: exactly(name) }),
  seeLabel: (label) => screen.findByLabelText(exactly(label)),
  seeTyped: async (label, value) => expect(await input(label)).toHaveDisplayValue(value),
  seeDirection: (direction) =>
    waitFor(() => expect(I18nManager.getConstants().isRTL).toBe(direction === 'rtl')),
  goOffline: () => onlineManager.setOnline(false),
  linkFrom: (button) => firstArgument(Linking.openURL, button),
  backUp: async () => fileURLToPath(await firstArgument(shareAsync, 'Back up')),

  async restart() {
    await pause(400);
    screen.rerender(freshApp());
  },
  async takePhoto() {
    await tap('Take photo');
    await user.seeButton('Remove photo');
  },
  async seePhoto(size) {
    expect(
      JSON.parse(contentsOf((await screen.findByLabelText('Photo')).props.source.uri)),
    ).toEqual(size);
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
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: cacheFile(fs.readFileSync(file)) }] });
    await tap(button);
  },
  /** The text of the PDF that reached the share sheet. */
  async printed(button) {
    const uri = await firstArgument(shareAsync, button);
    expect(uri).toMatch(/\/(orders|receipt)-[\d-]+\.pdf$/);
    return contentsOf(uri)
      .replace(/<[^>]*>/g, ' ')
      .replace(/&#(\d+);/g, (entity, code) => String.fromCharCode(code));
  },
};
