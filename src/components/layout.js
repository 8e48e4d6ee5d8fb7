import { StyleSheet } from 'react-native';
import { corners, KEY_EDGE, lift, palette, space } from '../constants/theme';

export const GUTTER = space.ms;

/** Room after the last thing on a screen, so that it can be scrolled clear of the toast. */
export const TOAST_ROOM = 96;

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Two things at opposite ends of a line, which take a line each when they do not fit.
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  pair: { flexDirection: 'row', gap: space.sm },
  stack: { gap: space.sm },
  content: { padding: GUTTER, paddingBottom: TOAST_ROOM, gap: GUTTER },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  keyEdge: { ...StyleSheet.absoluteFill, top: KEY_EDGE, borderRadius: corners.button },
  listRow: {
    ...lift,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    backgroundColor: palette.card,
    borderRadius: corners.card,
    paddingHorizontal: space.sm,
    marginHorizontal: GUTTER,
    marginBottom: space.sm,
  },
});
