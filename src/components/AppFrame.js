import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme';
import { directionProps } from '../services/device/direction';
import { noteActivity } from '../utils/idle';
import KeyboardRoom from './KeyboardRoom';
import TapShield from './TapShield';

export default function AppFrame({ children }) {
  const { i18n } = useTranslation();
  return (
    <View role="main" onTouchStart={noteActivity} {...directionProps(i18n.dir(), styles.frame)}>
      <StatusBar style="light" />
      <KeyboardRoom>{children}</KeyboardRoom>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
});
