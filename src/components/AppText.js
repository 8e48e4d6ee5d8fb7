import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../constants/theme';
import { typeset } from './typeset';

/** Takes one string. `color` is one of the theme's. */
function AppText({ variant = 'body', color = palette.ink, centered, style, children, ...props }) {
  const type = typeset(children, variant, color);
  return (
    <Text {...props} style={[type.style, centered && styles.centered, style]}>
      {type.runs}
    </Text>
  );
}

export default memo(AppText);

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
