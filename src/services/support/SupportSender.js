import axios from 'axios';

const TIMEOUT_MS = 10_000;

export class SupportSender {
  constructor(url, timeout = TIMEOUT_MS) {
    this.url = url;
    this.timeout = timeout;
  }

  /** Resolves to the message's new status: sent, failed, or queued when it is worth trying again. */
  async send({ id, body, replyPhone, createdAt }) {
    if (!this.url) return 'queued';
    try {
      const message = { id, body, replyPhone, createdAt: new Date(createdAt).toISOString() };
      await axios.post(this.url, message, { timeout: this.timeout });
      return 'sent';
    } catch ({ response }) {
      return response?.status >= 400 && response.status < 500 ? 'failed' : 'queued';
    }
  }
}
