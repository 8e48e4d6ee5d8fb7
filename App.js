import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/AppFrame';
import CrashBoundary from './src/components/CrashBoundary';
import { onFirstUse } from './src/components/onFirstUse';
import PaperTheme from './src/components/PaperTheme';
import ToastBar from './src/components/ToastBar';
import OutboxProvider from './src/context/OutboxContext';
import RegisterProvider from './src/context/RegisterContext';
import ToastProvider from './src/context/ToastContext';
import TodayProvider from './src/context/TodayContext';
import UpkeepProvider from './src/context/UpkeepContext';
import WordsProvider from './src/context/WordsContext';
import ShopStack from './src/navigation/ShopStack';
import { readDashboardAhead } from './src/screens/dashboard/DashboardScreen';

const StartFailure = onFirstUse(() => require('./src/components/StartFailure').default);
const Upgrading = onFirstUse(() => require('./src/components/Upgrading').default);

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
      <WordsProvider>
        <AppFrame>
          <PaperTheme>
            <ToastProvider>
              <RegisterProvider
                Failure={StartFailure}
                Upgrading={Upgrading}
                readAhead={readDashboardAhead}
              >
                <Shop />
              </RegisterProvider>
            </ToastProvider>
          </PaperTheme>
        </AppFrame>
      </WordsProvider>
    </SafeAreaProvider>
  );
}
