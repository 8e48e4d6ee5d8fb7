import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { whenConnected } from '../services/device/network';
import { createOutbox } from '../services/support/outbox';
import { supportUrl } from '../services/support/settings';
import { SupportSender } from '../services/support/SupportSender';
import { useRegister } from './RegisterContext';

const OutboxContext = createContext(null);

/** Returns a function that tries to send the queued Contact us messages. */
export const useSendQueued = () => useContext(OutboxContext);

export default function OutboxProvider({ children }) {
  const { register } = useRegister();
  const queryClient = useQueryClient();
  const outbox = useRef(null);

  useEffect(() => {
    const refresh = () => queryClient.invalidateQueries();
    const { send, stop } = (outbox.current = createOutbox(
      register,
      new SupportSender(supportUrl()),
      refresh,
    ));
    send();
    const stopListening = whenConnected(send);
    return () => {
      stop();
      stopListening();
    };
  }, [register, queryClient]);

  const sendQueued = useCallback(() => outbox.current.send(), []);
  return <OutboxContext value={sendQueued}>{children}</OutboxContext>;
}
