import { useEffect, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { corners, KEY_EDGE, palette, space, TOUCH_TARGET } from '../../constants/theme';
import { springTo } from '../../services/device/feedback';
import Icon from '../Icon';
import { layout } from '../layout';
import { shielded } from '../TapShield';

function Pop({ children }) {
  const [scale] = useState(() => new Animated.Value(0.3));
  useEffect(() => {
    springTo(scale, 1, 18);
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}

/**
 * The button at the end of an order's row, which rests for a moment after it has been tapped.
 * Every row has one, so it is lighter than Paper's.
 */
export default function StatusKey({ icon, isFilled, justTapped, label, onPress }) {
  const mark = <Icon name={icon} size={26} color={isFilled ? palette.onBrand : palette.brand} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={shielded(onPress)}
      disabled={justTapped}
      style={styles.key}
    >
      {({ pressed }) => (
        <>
          <View style={[layout.keyEdge, isFilled ? styles.darkEdge : styles.edge]} />
          <View style={[styles.face, isFilled && styles.filled, pressed && styles.sunk]}>
            {justTapped ? <Pop>{mark}</Pop> : mark}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { width: TOUCH_TARGET + KEY_EDGE, marginVertical: space.sm },
  edge: { backgroundColor: palette.brand },
  darkEdge: { backgroundColor: palette.brandEdge },
  face: {
    height: TOUCH_TARGET,
    marginBottom: KEY_EDGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corners.button,
    borderColor: palette.brand,
    backgroundColor: palette.card,
  },
  filled: { backgroundColor: palette.brand },
  sunk: { transform: [{ translateY: KEY_EDGE - 1 }] },
});
