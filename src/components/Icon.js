import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { palette } from '../constants/theme';

/** Decoration only: the control around an icon carries the name. */
function Icon({ name, size = 22, color = palette.brand }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
