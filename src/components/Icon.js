import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../constants/theme';

/**
 * Decoration only: the control around an icon carries the name. The font is loaded at start-up, so
 * the glyph is drawn without the library's two wrappers.
 */
function Icon({ name, size = 22, color = palette.brand }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
