import { tones } from '../constants/theme';
import AppText from './AppText';

/** Worth a second look, but no reason to refuse. */
export default function Caution({ children }) {
  return (
    <AppText aria-live="polite" variant="detail" color={tones.pending.ink}>
      {children}
    </AppText>
  );
}
