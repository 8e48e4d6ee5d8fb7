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
      // Loaded here, since most shops never send anything.
      const { request } = await require('axios').default.post(this.url, message, {
        timeout: this.timeout,
        maxRedirects: 0,
      });
      // Phones and browsers follow a redirect whatever they are told, and drop the message on the way.
      return new URL(request.responseURL || this.url).href === new URL(this.url).href
        ? 'sent'
        : 'queued';
    } catch ({ response }) {
      return response?.status >= 400 && response.status < 500 ? 'failed' : 'queued';
    }
  }
}
