import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import { directionProps } from '../services/device/direction';
import { noteActivity } from '../utils/idle';
import { noteAppState } from '../utils/rests';
import KeyboardRoom from './KeyboardRoom';
import TapShield from './TapShield';

export default function AppFrame({ children }) {
  const { direction } = useWords();

  useEffect(() => {
    noteAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', noteAppState);
    return () => subscription.remove();
  }, []);

  return (
    <View role="main" onTouchStart={noteActivity} {...directionProps(direction, styles.frame)}>
      <StatusBar style="light" />
      <KeyboardRoom>{children}</KeyboardRoom>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
});
