import { I18nManager } from 'react-native';

/** Returns whether the app must restart before every native view follows the new direction. */
export function applyDirection(language, isRtl) {
  // Both are needed: an Urdu phone would otherwise flip an English app.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  return I18nManager.getConstants().isRTL !== isRtl;
}

/** Flips the layout at once, and keeps it flipped in Expo Go, which forgets I18nManager's setting. */
export const directionProps = (direction, style) => ({ style: [style, { direction }] });

/** React Native reads left as the side where a line starts. */
export const TEXT_START = 'left';
