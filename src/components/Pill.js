import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones } from '../constants/theme';
import AppText from './AppText';

function Pill({ tone, style, children }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].ground }, style]}>
      <AppText variant="badge" color={tones[tone].ink} centered>
        {children}
      </AppText>
    </View>
  );
}

export default memo(Pill);

const styles = StyleSheet.create({
  pill: {
    borderRadius: corners.pill,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    maxWidth: '100%',
  },
});
