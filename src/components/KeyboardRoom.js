import { useEffect, useMemo, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';

const [SHOWS, HIDES] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

/**
 * Under edge-to-edge the window never shrinks for the keyboard. The whole app shrinks here instead,
 * so that every footer, dialog and bar stands above it.
 */
export default function KeyboardRoom({ children }) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOWS, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(HIDES, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android measures the keyboard from the top of the navigation bar, and iOS from the screen's edge.
  const covered = height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
  const inner = useMemo(() => (height > 0 ? { ...insets, bottom: 0 } : insets), [insets, height]);
  return (
    <View testID="keyboard-room" style={[layout.fill, { marginBottom: covered }]}>
      <SafeAreaInsetsContext value={inner}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
