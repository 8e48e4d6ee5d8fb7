import { Linking, Platform } from 'react-native';
import { useAttempt } from './useAttempt';

// iOS asks before it dials, and reports Cancel as a failure.
const mayBeCancelled = (link) => Platform.OS === 'ios' && link.startsWith('tel:');

/** Returns a function that hands a link to the dialler, WhatsApp or the SMS app. */
export function useOpenLink() {
  const { attempt } = useAttempt();
  return (link) =>
    attempt(
      () => Linking.openURL(link).catch((error) => mayBeCancelled(link) || Promise.reject(error)),
      'noApp',
    );
}
