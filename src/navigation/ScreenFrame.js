import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import CrashBoundary from '../components/CrashBoundary';
import { layout } from '../components/layout';
import ShownProvider from '../context/ShownContext';

// A browser's Tab key would otherwise reach the screens underneath.
const COVERED = Platform.select({ web: { contentVisibility: 'hidden' } });

export default function ScreenFrame({ children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={[layout.fill, !isFocused && COVERED]}>
      <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        <ShownProvider isShown={isFocused}>
          {/* A dialog belongs to its screen, and can use its navigation. */}
          <Portal.Host>{children}</Portal.Host>
        </ShownProvider>
      </CrashBoundary>
    </View>
  );
}
