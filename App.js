import { I18nextProvider } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import CrashBoundary from './src/components/CrashBoundary';
import FailureScreen from './src/components/FailureScreen';
import PaperTheme from './src/components/PaperTheme';
import ToastBar from './src/components/ToastBar';
import OutboxProvider from './src/context/OutboxContext';
import RegisterProvider from './src/context/RegisterContext';
import ToastProvider from './src/context/ToastContext';
import TodayProvider from './src/context/TodayContext';
import ShopStack from './src/navigation/ShopStack';
import { i18n } from './src/services/language';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <AppFrame>
          <PaperTheme>
            <RegisterProvider Failure={FailureScreen}>
              <CrashBoundary>
                <TodayProvider>
                  <OutboxProvider>
                    <ToastProvider>
                      <Portal.Host>
                        <ShopStack />
                      </Portal.Host>
                      <ToastBar />
                    </ToastProvider>
                  </OutboxProvider>
                </TodayProvider>
              </CrashBoundary>
            </RegisterProvider>
          </PaperTheme>
        </AppFrame>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
