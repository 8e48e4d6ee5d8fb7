import { I18nManager } from 'react-native';

export function applyDirection(language, isRtl) {
  Object.assign(document.documentElement, { lang: language, dir: isRtl ? 'rtl' : 'ltr' });
  // react-native-web's I18nManager always says left-to-right, and Paper asks it.
  I18nManager.getConstants = () => ({ isRTL: isRtl });
  return false;
}

export const directionProps = (dir, style) => ({ style, dir });

export const TEXT_START = 'start';
