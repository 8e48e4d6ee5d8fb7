import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { corners, palette } from '../constants/theme';
import Button from './Button';

function QuietButton({ tinted, color = palette.brand, style, ...props }) {
  return (
    <Button
      {...props}
      variant="label"
      color={color}
      style={[styles.button, tinted && styles.tinted, style]}
    />
  );
}

export default memo(QuietButton);

const styles = StyleSheet.create({
  button: { borderRadius: corners.field, maxWidth: '100%' },
  tinted: { backgroundColor: palette.brandTint, flexGrow: 1 },
});
