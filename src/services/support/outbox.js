import { oneAtATime } from '../../utils/oneAtATime';
import { noteFailure } from '../errorLog';
import { firstQueuedMessage, setMessageStatus } from '../register/supportMessages';

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 30 * 60_000;

/** `send` sends the queue, oldest first. A message that has to wait is tried again, ever more slowly. */
export function createOutbox(register, sender, onChange, firstRetryMs = FIRST_RETRY_MS) {
  const enqueue = oneAtATime();
  let retryMs = firstRetryMs;
  let timer;

  async function sendQueue() {
    clearTimeout(timer);
    for (let message; (message = await register.query(firstQueuedMessage));) {
      const { id } = message;
      const status = await sender.send(message);
      if (status === 'queued') {
        if (retryMs) timer = setTimeout(send, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        return;
      }
      retryMs &&= firstRetryMs;
      await register.transact((tx) => setMessageStatus(tx, id, status));
      onChange();
    }
  }

  const send = () => enqueue(sendQueue).catch((error) => noteFailure(error, 'saveFailed'));

  function stop() {
    retryMs = 0;
    clearTimeout(timer);
  }

  return { send, stop };
}
