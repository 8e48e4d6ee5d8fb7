import { Linking } from 'react-native';

// expo-mail-composer's web version writes spaces as +, which mail apps show as they stand.
export const composeMail = ({ recipients, subject, body }) =>
  Linking.openURL(
    `mailto:${recipients}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
  );
