import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls an outside address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Returns the function that stops listening. */
export const whenConnected = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
