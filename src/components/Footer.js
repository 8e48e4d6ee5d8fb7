import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, lift, palette, space } from '../constants/theme';
import { GUTTER } from './layout';

export default function Footer({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + space.sm }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    borderTopWidth: lift.borderWidth,
    borderColor: lift.borderColor,
    boxShadow: '0 -2px 10px rgba(28, 25, 23, 0.10)',
  },
});
