import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import CrashBoundary from '../components/CrashBoundary';
import { layout } from '../components/layout';

// A browser's Tab key would otherwise reach the screens underneath.
const COVERED = Platform.select({ web: { visibility: 'hidden' } });

export default function ScreenFrame({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={[layout.fill, !isFocused && COVERED]}>
      <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </CrashBoundary>
    </View>
  );
}
