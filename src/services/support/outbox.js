import { oneAtATime } from '../../utils/oneAtATime';
import { firstQueuedMessage, setMessageStatus } from '../register/supportMessages';

/** Returns a function that sends the queue, oldest first, until a message has to wait. */
export function createOutbox(register, sender, onChange) {
  const enqueue = oneAtATime();
  return () =>
    enqueue(async () => {
      for (let message; (message = await register.query(firstQueuedMessage));) {
        const { id } = message;
        const status = await sender.send(message);
        if (status === 'queued') return;
        await register.transact((tx) => setMessageStatus(tx, id, status));
        onChange();
      }
    });
}
