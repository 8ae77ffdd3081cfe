import type { PushMessage, PushResult, PushSender } from '@nearwell/server/services/pushSender';

/** Records pushes instead of sending them. */
export class FakePushSender implements PushSender {
  /** The pushes whose result was "sent", oldest first. */
  readonly sentPushes: PushMessage[] = [];
  private readonly queuedResultsByToken = new Map<string, PushResult[]>();

  /** Makes the next sends to `token` return `results`, in order. Later sends succeed. */
  queueResults(token: string, ...results: PushResult[]): void {
    this.queuedResultsByToken.set(token, results);
  }

  sendPush(message: PushMessage): Promise<PushResult> {
    const result = this.queuedResultsByToken.get(message.token)?.shift() ?? { status: 'sent' };
    if (result.status === 'sent') this.sentPushes.push(message);
    return Promise.resolve(result);
  }
}
