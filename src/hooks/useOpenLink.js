import { Linking } from 'react-native';
import { useAttempt } from './useAttempt';

/** Returns a function that hands a link to the dialler, WhatsApp or the SMS app. */
export function useOpenLink() {
  const { attempt } = useAttempt();
  return (link) => attempt(() => Linking.openURL(link), 'noApp');
}
