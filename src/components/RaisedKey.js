import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corners, TOUCH_TARGET } from '../constants/theme';
import { springTo } from '../services/device/feedback';
import Touch from './Touch';

const EDGE = 4;

/** A button whose face stands on a darker edge and sinks into it when pressed. */
export default function RaisedKey({ edgeColor, faceStyle, children, ...props }) {
  const [sink] = useState(() => new Animated.Value(0));
  return (
    <Touch
      dims={false}
      onPressIn={() => springTo(sink, EDGE - 1)}
      onPressOut={() => springTo(sink, 0)}
      {...props}
    >
      <View style={[styles.edge, { backgroundColor: edgeColor }]} />
      <Animated.View style={[styles.face, faceStyle, { transform: [{ translateY: sink }] }]}>
        {children}
      </Animated.View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  edge: { ...StyleSheet.absoluteFill, top: EDGE, borderRadius: corners.button },
  face: {
    minHeight: TOUCH_TARGET,
    marginBottom: EDGE,
    borderRadius: corners.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
