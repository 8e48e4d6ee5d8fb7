/** Has SupportSender's interface. `mode` is succeed, hang, unreachable or refuse. */
export class StandInSender {
  received = [];

  constructor(mode = 'succeed', timeout = 30) {
    Object.assign(this, { mode, timeout });
  }

  async send({ id, body, replyPhone, createdAt }) {
    if (this.mode === 'unreachable') return 'queued';
    this.received.push({ id, body, replyPhone, createdAt });
    if (this.mode === 'hang') await new Promise((resolve) => setTimeout(resolve, this.timeout));
    return { succeed: 'sent', hang: 'queued', refuse: 'failed' }[this.mode];
  }
}
