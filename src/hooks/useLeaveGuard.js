import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds Back while there is unsaved text. Returns the two answers while the question is open. */
export function useLeaveGuard(isDirty, { hasEnded, onDiscard }) {
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState(null);

  usePreventRemove(isDirty, ({ data }) =>
    hasEnded() ? navigation.dispatch(data.action) : setBlocked(data.action),
  );

  return (
    blocked && {
      stay: () => setBlocked(null),
      discard() {
        onDiscard();
        setBlocked(null);
        navigation.dispatch(blocked);
      },
    }
  );
}
