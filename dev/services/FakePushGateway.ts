import type {
  PushGateway,
  PushPermission,
  PushToken,
  ReceivedPush,
  Unsubscribe,
} from '@nearwell/app/src/services/pushGateway';
import { pushDataSchema } from '@nearwell/shared';
import type { PushData } from '@nearwell/shared';
import { z } from 'zod';

const POLL_INTERVAL_MS = 250;

const feedSchema = z.object({
  items: z.array(z.object({ title: z.string(), body: z.string(), data: pushDataSchema })),
});

interface FakePushGatewayOptions {
  apiUrl: string;
  /** A promise lets an entry point read the token from asynchronous storage. */
  token: string | Promise<string>;
  /** Defaults to "granted". */
  permission?: PushPermission;
  /** Defaults to true. */
  overridesDoNotDisturb?: boolean;
}

/**
 * Delivers what the dev server's FakePushSender sent to `token`. It acts as a user who grants the
 * permission when asked, at the prompt or in system settings.
 */
export class FakePushGateway implements PushGateway {
  private readonly options: FakePushGatewayOptions;
  private readonly messageHandlers = new Set<(push: ReceivedPush) => void>();
  private readonly openHandlers = new Set<(data: PushData) => void>();
  private readonly queuedTaps: PushData[] = [];
  private permission: PushPermission;
  private overridesDoNotDisturb: boolean;
  /** Undefined until the feed has been read once. */
  private knownDeliveryIds?: Set<string>;
  private pollTimer?: ReturnType<typeof setInterval>;
  private pendingPoll?: Promise<void>;

  constructor(options: FakePushGatewayOptions) {
    this.options = options;
    this.permission = options.permission ?? 'granted';
    this.overridesDoNotDisturb = options.overridesDoNotDisturb ?? true;
  }

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'requestable') this.setPermission('granted');
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    this.setPermission('granted');
    return Promise.resolve();
  }

  needsDoNotDisturbOverride(): Promise<boolean> {
    return Promise.resolve(!this.overridesDoNotDisturb);
  }

  openEmergencyChannelSettings(): Promise<void> {
    this.overridesDoNotDisturb = true;
    return Promise.resolve();
  }

  async register(): Promise<PushToken> {
    // The first read must precede the registration, or it would discard a push sent in between.
    await this.pollFeed();
    return { token: await this.options.token, platform: 'ios', allowsCriticalAlerts: false };
  }

  /** The token never changes. */
  onTokenChange(): Unsubscribe {
    return () => undefined;
  }

  onMessage(handler: (push: ReceivedPush) => void): Unsubscribe {
    this.messageHandlers.add(handler);
    this.pollTimer ??= setInterval(() => void this.pollFeed(), POLL_INTERVAL_MS);
    return () => {
      this.messageHandlers.delete(handler);
      if (this.messageHandlers.size > 0) return;
      clearInterval(this.pollTimer);
      this.pollTimer = undefined;
    };
  }

  onOpen(handler: (data: PushData) => void): Unsubscribe {
    this.openHandlers.add(handler);
    for (const data of this.queuedTaps.splice(0)) handler(data);
    return () => {
      this.openHandlers.delete(handler);
    };
  }

  /** Acts as a change in system settings: the app notices it on its next foreground. */
  setPermission(permission: PushPermission): void {
    this.permission = permission;
  }

  /** Delivers `push` in the foreground. */
  emitPush(push: ReceivedPush): void {
    for (const handler of this.messageHandlers) handler(push);
  }

  /** Taps a notification. Without a handler the tap is queued, as on a cold start. */
  openPush(data: PushData): void {
    if (this.openHandlers.size === 0) this.queuedTaps.push(data);
    for (const handler of this.openHandlers) handler(data);
  }

  /** Concurrent callers share one request. */
  private pollFeed(): Promise<void> {
    this.pendingPoll ??= this.deliverNewPushes().finally(() => {
      this.pendingPoll = undefined;
    });
    return this.pendingPoll;
  }

  private async deliverNewPushes(): Promise<void> {
    // While the server is unreachable nothing arrives, and the next poll catches up.
    const pushes = await this.fetchFeed().catch(() => undefined);
    if (!pushes) return;

    const previousIds = this.knownDeliveryIds;
    this.knownDeliveryIds = new Set(pushes.map(({ data }) => data.deliveryId));
    // The first read holds what was sent before this launch.
    if (!previousIds) return;
    // The server also sends to a phone that blocks notifications.
    if (this.permission === 'requestable' || this.permission === 'denied') return;
    for (const push of pushes) {
      if (!previousIds.has(push.data.deliveryId)) this.emitPush(push);
    }
  }

  private async fetchFeed(): Promise<ReceivedPush[]> {
    const token = encodeURIComponent(await this.options.token);
    const response = await fetch(`${this.options.apiUrl}/dev/pushes/${token}`);
    return feedSchema.parse(await response.json()).items;
  }
}

/** Acts as a user who refuses the permission at the prompt, and leaves it off in system settings. */
export class RefusingPushGateway extends FakePushGateway {
  constructor({ permission = 'denied', ...options }: FakePushGatewayOptions) {
    super({ ...options, permission });
  }

  override requestPermission(): Promise<void> {
    this.setPermission('denied');
    return Promise.resolve();
  }

  override openSettings(): Promise<void> {
    return Promise.resolve();
  }
}
