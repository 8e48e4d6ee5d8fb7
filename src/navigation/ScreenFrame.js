import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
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
        {/* A dialog belongs to its screen, and can use its navigation. */}
        <Portal.Host>{children}</Portal.Host>
      </CrashBoundary>
    </View>
  );
}
