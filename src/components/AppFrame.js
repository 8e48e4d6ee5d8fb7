import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { palette } from '../constants/theme';
import { directionProps } from '../services/device/direction';
import TapShield from './TapShield';

export default function AppFrame({ children }) {
  const { i18n } = useTranslation();
  return (
    <GestureHandlerRootView style={styles.frame}>
      <StatusBar style="light" />
      <View role="main" {...directionProps(i18n.dir(), styles.frame)}>
        {children}
        <TapShield />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
});
