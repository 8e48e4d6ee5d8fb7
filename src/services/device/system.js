import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';

/** A phone runs one copy of the app, and never evicts its documents. */
export const claimStorage = async () => {};

export const reloadApp = () => reloadAppAsync();

export const openSystemSettings = () => Linking.openSettings();

const currentZone = () => getCalendars()[0].timeZone;

/** Hermes goes on using the time zone that it started with until the app reloads. */
export function watchTimeZone() {
  const startingZone = currentZone();
  return { isStale: () => currentZone() !== startingZone };
}

const endApp = ErrorUtils.getGlobalHandler();

export const watchCrashes = (onCrash) =>
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onCrash(error);
    endApp(error, isFatal);
  });
