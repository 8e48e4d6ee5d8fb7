import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const SIZE = 56;
const DOUBLE_TAP_MS = 450;

let raiseAt = null;

/** Makes a press handler that raises the shield first. */
export const shielded =
  (onPress) =>
  ({ nativeEvent: { pageX, pageY } = {} }) => {
    // A keyboard or a screen reader presses at no position.
    if (pageX || pageY) raiseAt?.({ x: pageX, y: pageY });
    onPress();
  };

/**
 * Covers the spot that was just tapped for a moment. The second half of a double tap lands here,
 * and not on whichever row, dialog or screen has come to be under the finger.
 */
export default function TapShield() {
  const [spot, setSpot] = useState(null);
  const { width } = useWindowDimensions();

  useEffect(() => {
    raiseAt = setSpot;
    const timer = spot && setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  // Measured from the centre, which is the same place in both directions.
  const transform = [{ translateX: spot.x - width / 2 }, { translateY: spot.y - SIZE / 2 }];
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      aria-hidden
      style={[styles.shield, { transform }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: 0, alignSelf: 'center', width: SIZE, height: SIZE },
});
