import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

let isMotionReduced = false;
const noteReducedMotion = (isReduced) => {
  isMotionReduced = isReduced;
};
AccessibilityInfo.isReduceMotionEnabled().then(noteReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', noteReducedMotion);

export const mayAnimate = () => !isMotionReduced;

export function springTo(animated, toValue, bounciness = 8) {
  if (isMotionReduced) return animated.setValue(toValue);
  const useNativeDriver = Platform.OS !== 'web';
  Animated.spring(animated, { toValue, speed: 30, bounciness, useNativeDriver }).start();
}

// Some cheap phones have no vibration motor.
export const tick = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});

/** Android and browsers announce a live region by themselves. */
export function announce(text) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
