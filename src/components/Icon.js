import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../constants/theme';
import { remembered } from '../utils/remembered';

/**
 * Decoration only: the control around an icon carries the name. The font is loaded at start-up, so
 * the glyph is drawn without the library's two wrappers.
 */
function Icon({ name, size = 22, color = palette.brand }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={styleFor(size, color).glyph}>
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export default memo(Icon);

const styleFor = remembered((fontSize, color) =>
  StyleSheet.create({
    glyph: { fontFamily: Ionicons.getFontFamily(), fontSize, color, userSelect: 'none' },
  }),
);
