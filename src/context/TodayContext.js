import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchTimeZone } from '../services/device/system';
import { dayOf } from '../utils/days';
import { useRegister } from './RegisterContext';

const TodayContext = createContext(null);

export const useToday = () => useContext(TodayContext);

export default function TodayProvider({ children }) {
  const { restart } = useRegister();
  const [today, setToday] = useState(() => dayOf(Date.now()));
  const [zone] = useState(watchTimeZone);

  // The clock is polled, because a timer set for midnight misses it when the clock is changed.
  useEffect(() => {
    function look() {
      if (!zone.isStale()) return setToday(dayOf(Date.now()));
      stop();
      return restart();
    }
    const timer = setInterval(look, 1000);
    const subscription = AppState.addEventListener('change', look);
    function stop() {
      clearInterval(timer);
      subscription.remove();
    }
    return stop;
  }, [restart, zone]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
