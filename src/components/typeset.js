import { StyleSheet, Text } from 'react-native';
import { faces, palette, SMALLEST_URDU, space, tones, typeScale } from '../constants/theme';
import { TEXT_START } from '../services/device/direction';
import { NASTALIQ } from '../services/device/nastaliq';
import { mapValues } from '../utils/collections';
import { hasUrdu, inReadingOrder, splitLatinRuns } from '../utils/script';

/** A text's style and children: Urdu in Nastaliq and everything else, digits too, in Montserrat. */
export function typeset(value, variant, color) {
  const text = inReadingOrder(String(value));
  if (!hasUrdu(text)) return { style: [latin[variant], inks[color]], runs: text };
  const runs = splitLatinRuns(NASTALIQ.withStrokeRoom(text)).map((run, index) =>
    index % 2 ? (
      <Text key={index} style={latinRun[variant]}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
  // Nastaliq's hairlines fade in daylight, so its secondary text is darker.
  return {
    style: [urdu[variant], inks[color === palette.muted ? palette.mutedUrdu : color]],
    runs,
  };
}

const forEachVariant = (styleFor) => StyleSheet.create(mapValues(typeScale, styleFor));

const latinFace = ({ size, bold }) => ({
  fontFamily: bold ? faces.bold : faces.regular,
  fontSize: size,
});

const latinRun = forEachVariant(({ size, bold }) =>
  latinFace({ size: Math.max(size, typeScale.detail.size), bold }),
);

const FLOW = { textAlign: TEXT_START, flexShrink: 1, maxWidth: '100%' };

const latin = forEachVariant((scale) => ({
  ...FLOW,
  ...latinFace(scale),
  lineHeight: Math.round(scale.size * 1.35),
}));

// The room that one line of Urdu takes in a layout, in ems.
const URDU_ROOM = 1.85;

// Nastaliq's strokes reach far outside a Latin line. The box is made large enough not to cut
// them, and negative margins give the extra room back.
const urdu = forEachVariant(({ size, bold }) => {
  const fontSize = Math.max(SMALLEST_URDU, bold ? size + 1 : size);
  const spare = Math.round((fontSize * (NASTALIQ.lineHeight - URDU_ROOM)) / 2);
  return {
    ...FLOW,
    fontFamily: faces.urdu,
    fontSize,
    lineHeight: Math.round(fontSize * URDU_ROOM) + 2 * spare,
    marginVertical: -spare,
    paddingHorizontal: space.xs,
  };
});

const COLORS = [...Object.values(palette), ...Object.values(tones).map((tone) => tone.ink)];
const inks = StyleSheet.create(Object.fromEntries(COLORS.map((color) => [color, { color }])));
