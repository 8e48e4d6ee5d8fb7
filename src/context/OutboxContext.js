import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { whenConnected } from '../services/device/network';
import { noteFailure } from '../services/errorLog';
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

  const sendQueued = useMemo(() => {
    const refresh = () => queryClient.invalidateQueries();
    const send = createOutbox(register, new SupportSender(supportUrl()), refresh);
    return () => send().catch((error) => noteFailure(error, 'saveFailed'));
  }, [register, queryClient]);

  useEffect(() => {
    sendQueued();
    return whenConnected(sendQueued);
  }, [sendQueued]);

  return <OutboxContext value={sendQueued}>{children}</OutboxContext>;
}
