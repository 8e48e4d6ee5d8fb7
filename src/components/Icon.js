import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../constants/theme';

/** Decoration only: the control around an icon carries the name. */
export default function Icon({ name, size = 22, color = palette.brand }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
