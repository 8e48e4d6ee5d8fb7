import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { palette } from '../../constants/theme';
import { springTo } from '../../services/device/feedback';
import Icon from '../Icon';
import RaisedKey from '../RaisedKey';

function Pop({ children }) {
  const [scale] = useState(() => new Animated.Value(0.3));
  useEffect(() => {
    springTo(scale, 1, 18);
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}

/** The button at the end of an order's row. It rests for a moment after it has been tapped. */
export default function StatusKey({ icon, isFilled, justTapped, label, onPress }) {
  const mark = <Icon name={icon} size={26} color={isFilled ? palette.onBrand : palette.brand} />;
  return (
    <RaisedKey
      label={label}
      onPress={onPress}
      disabled={justTapped}
      edgeColor={isFilled ? palette.brandEdge : palette.brand}
      faceStyle={[styles.face, isFilled && styles.filled]}
      style={styles.key}
    >
      {justTapped ? <Pop>{mark}</Pop> : mark}
    </RaisedKey>
  );
}

const styles = StyleSheet.create({
  key: { width: 52, marginVertical: 7 },
  face: { borderWidth: 2, borderColor: palette.brand, backgroundColor: palette.card },
  filled: { backgroundColor: palette.brand },
});
