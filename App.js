import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import CrashBoundary from './src/components/CrashBoundary';
import PaperTheme from './src/components/PaperTheme';
import StartFailure from './src/components/StartFailure';
import ToastBar from './src/components/ToastBar';
import Upgrading from './src/components/Upgrading';
import OutboxProvider from './src/context/OutboxContext';
import RegisterProvider from './src/context/RegisterContext';
import ToastProvider from './src/context/ToastContext';
import TodayProvider from './src/context/TodayContext';
import UpkeepProvider from './src/context/UpkeepContext';
import ShopStack from './src/navigation/ShopStack';
import { i18n } from './src/services/language';

function Shop() {
  return (
    <CrashBoundary>
      <TodayProvider>
        <OutboxProvider>
          <UpkeepProvider>
            <ShopStack />
            <ToastBar />
          </UpkeepProvider>
        </OutboxProvider>
      </TodayProvider>
    </CrashBoundary>
  );
}

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <AppFrame>
          <PaperTheme>
            <ToastProvider>
              <RegisterProvider Failure={StartFailure} Upgrading={Upgrading}>
                <Shop />
              </RegisterProvider>
            </ToastProvider>
          </PaperTheme>
        </AppFrame>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
