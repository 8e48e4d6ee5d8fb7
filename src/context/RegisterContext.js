import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { sharedRegister } from '../services/database/sharedRegister';
import { isPickOpen } from '../services/device/camera';
import { noteFailure } from '../services/errorLog';
import { switchLanguage } from '../services/language';
import { restartApp, startUp } from '../services/startUp';

SplashScreen.preventAutoHideAsync();

const RegisterContext = createContext(null);

export const useRegister = () => useContext(RegisterContext);

// Answers come from the phone itself: they change only with a write, and need no network.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  refetchOnWindowFocus: false,
};

/**
 * `Failure` and `Upgrading` are the screens that stand in for the app until it can start.
 * `readAhead` looks up what a shop's first screen shows, so that it never appears empty.
 */
export default function RegisterProvider({ children, Failure, Upgrading, readAhead }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  const [register] = useState(sharedRegister);
  const [{ loaded, problem, progress }, setState] = useState({});

  useEffect(() => {
    // Android destroyed the screen behind the camera, and its picker stays jammed until a reload.
    if (isPickOpen()) {
      restartApp();
      return;
    }
    function onProgress(done) {
      SplashScreen.hide();
      setState({ progress: done });
    }
    startUp(register, { iconFont: Ionicons.font, onProgress })
      .then(
        async (result) => {
          if (result.shop) await readAhead({ queryClient, register });
          setState({ loaded: result });
        },
        (error) => setState({ problem: noteFailure(error, 'cannotOpen') }),
      )
      .finally(SplashScreen.hide);
  }, [register, queryClient, readAhead]);

  const value = useMemo(() => {
    function adoptShop(shop) {
      const needsRestart = switchLanguage(shop.language);
      if (!loaded || (needsRestart && shop.language !== loaded.shop?.language)) restartApp();
      else setState({ loaded: { ...loaded, shop } });
    }
    return { ...loaded, register, adoptShop };
  }, [loaded, register]);

  return (
    <RegisterContext value={value}>
      <QueryClientProvider client={queryClient}>
        {problem && <Failure code={problem.code} onRetry={restartApp} />}
        {progress !== undefined && <Upgrading progress={progress} />}
        {loaded && children}
      </QueryClientProvider>
    </RegisterContext>
  );
}
