import { StyleSheet, Text } from 'react-native';
import { faces, palette, tones, typeScale } from '../constants/theme';
import { TEXT_START } from '../services/device/direction';
import { hasUrdu, splitLatinRuns } from '../utils/script';

/** A text's style and children: Urdu in Nastaliq and everything else, digits too, in Montserrat. */
export function typeset(value, variant, color) {
  const text = String(value);
  if (!hasUrdu(text)) return { style: [latin[variant], inks[color]], runs: text };
  const runs = splitLatinRuns(text).map((run, index) =>
    index % 2 ? (
      <Text key={index} style={latinRun[variant]}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
  return { style: [urdu[variant], inks[color]], runs };
}

const forEachVariant = (styleFor) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(typeScale).map(([name, scale]) => [name, styleFor(scale)])),
  );

const latinFace = ({ size, bold }) => ({
  fontFamily: bold ? faces.bold : faces.regular,
  fontSize: size,
});

const latinRun = forEachVariant(latinFace);

const latin = forEachVariant((scale) => ({
  ...latinFace(scale),
  lineHeight: Math.round(scale.size * 1.35),
  textAlign: TEXT_START,
  flexShrink: 1,
  maxWidth: '100%',
}));

// Nastaliq's strokes reach far outside a Latin line. The box is made large enough not to cut
// them, and negative margins give most of the extra room back.
const urdu = forEachVariant(({ size, bold }) => ({
  fontFamily: faces.urdu,
  fontSize: bold ? size + 1 : size,
  lineHeight: Math.round(size * 2.5),
  marginVertical: -Math.round(size * 0.25),
  paddingHorizontal: 3,
  textAlign: TEXT_START,
  flexShrink: 1,
  maxWidth: '100%',
}));

const COLORS = [...Object.values(palette), ...Object.values(tones).map((tone) => tone.ink)];
const inks = StyleSheet.create(Object.fromEntries(COLORS.map((color) => [color, { color }])));
