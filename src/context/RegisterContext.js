import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { reloadApp } from '../services/device/system';
import { noteFailure } from '../services/errorLog';
import { switchLanguage } from '../services/language';
import { startUp } from '../services/startUp';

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

export default function RegisterProvider({ children, Failure }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  const [loaded, setLoaded] = useState(null);
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    const starting = startUp(Ionicons.font);
    starting
      .then(setLoaded, (error) => setProblem(noteFailure(error, 'cannotOpen')))
      .finally(SplashScreen.hide);
    return () => {
      starting.then(({ register }) => register.close()).catch(() => {});
    };
  }, []);

  const value = useMemo(() => {
    if (!loaded) return null;
    // Reloading with the database open can break it on Android.
    const restart = () => loaded.register.close().finally(reloadApp);
    function adoptShop(shop) {
      const needsRestart = switchLanguage(shop.language);
      if (needsRestart && shop.language !== loaded.shop?.language) restart();
      else setLoaded({ ...loaded, shop });
    }
    return { ...loaded, restart, adoptShop };
  }, [loaded]);

  if (problem) return <Failure code={problem.code} onRetry={reloadApp} />;
  if (!value) return null;
  return (
    <RegisterContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RegisterContext>
  );
}
