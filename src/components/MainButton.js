import { memo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corners, KEY_EDGE, palette } from '../constants/theme';
import { springTo } from '../services/device/feedback';
import Button from './Button';
import { layout } from './layout';

/**
 * Stands on a darker edge, and sinks into it when pressed.
 * `busy` and `resting` both ignore taps; only `disabled` also looks switched off.
 */
function MainButton({ danger, resting, disabled, style, ...props }) {
  const [sink] = useState(() => new Animated.Value(0));
  return (
    <View style={[style, disabled && styles.disabled]}>
      <View style={[layout.keyEdge, danger ? styles.dangerEdge : styles.edge]} />
      <Button
        {...props}
        mode="contained"
        variant="strong"
        color={palette.onBrand}
        disabled={Boolean(props.busy || resting || disabled)}
        onPressIn={() => springTo(sink, KEY_EDGE - 1)}
        onPressOut={() => springTo(sink, 0)}
        style={[styles.face, danger && styles.danger, { transform: [{ translateY: sink }] }]}
      />
    </View>
  );
}

export default memo(MainButton);

const styles = StyleSheet.create({
  edge: { backgroundColor: palette.brandEdge },
  dangerEdge: { backgroundColor: palette.dangerEdge },
  face: { backgroundColor: palette.brand, borderRadius: corners.button, marginBottom: KEY_EDGE },
  danger: { backgroundColor: palette.danger },
  disabled: { opacity: 0.5 },
});
