import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme';
import AppText from './AppText';
import Touch from './Touch';

const TALLEST = 56;
const SHORTEST = 4;

/**
 * A row of bars that can each be tapped. A bar has an `amount`, a spoken `label`, an `onPress`, the
 * `captions` under it and perhaps a `figure` over it. No bar is full below `fullAt`.
 */
export default function Bars({ bars, fullAt = 1 }) {
  const highest = Math.max(fullAt, ...bars.map(({ amount }) => amount));
  return (
    <View style={styles.bars}>
      {bars.map(({ amount, label, figure, captions, isPale, onPress }) => (
        <Touch key={label} label={label} onPress={onPress} style={styles.column}>
          {figure !== undefined && <AppText variant="badge">{figure}</AppText>}
          <View
            style={[
              styles.bar,
              isPale && styles.pale,
              amount <= 0 && styles.empty,
              { height: SHORTEST + ((TALLEST - SHORTEST) * Math.max(0, amount)) / highest },
            ]}
          />
          {captions.map((caption, index) => (
            <AppText
              key={index}
              variant="caption"
              color={palette.muted}
              maxFontSizeMultiplier={1.1}
              style={styles.caption}
            >
              {caption}
            </AppText>
          ))}
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: -space.ms },
  // They must all share the narrowest phone, so each is tall instead of wide.
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    marginVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: palette.brand,
  },
  pale: { backgroundColor: palette.brandPale },
  empty: { backgroundColor: palette.line },
  // Urdu's Thursday is wider than its column, and its neighbours are narrower.
  caption: { paddingHorizontal: 0, marginHorizontal: -space.sm, maxWidth: '200%' },
});
