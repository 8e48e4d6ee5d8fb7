import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchTimeZone } from '../services/device/system';
import { restartApp } from '../services/startUp';
import { dayOf } from '../utils/days';

const TodayContext = createContext(null);

export const useToday = () => useContext(TodayContext);

export default function TodayProvider({ children }) {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  const [zone] = useState(watchTimeZone);

  // The clock is polled, because a timer set for midnight misses it when the clock is changed.
  useEffect(() => {
    const look = () => setToday(dayOf(Date.now()));
    const timer = setInterval(look, 1000);
    // The zone costs a native call, and changes in the phone's settings or on a journey.
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' && zone.isStale() ? restartApp() : look(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [zone]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
