import type { PushData, PushPlatform } from '@nearwell/shared';

/** A send that takes longer counts as the result "retry". */
export const SEND_TIMEOUT_MS = 5000;

type PushPriority = 'high' | 'normal';

export interface PushMessage {
  token: string;
  priority: PushPriority;
  title: string;
  body: string;
  data: PushData;
  allowsCriticalAlerts: boolean;
  /** The push channel keeps the message for an unreachable phone until this time. */
  expiresAt: Date;
}

export type PushResult =
  | { status: 'sent' }
  /** The token is dead. `unregisteredAt` is when the push channel learned that, if it says. */
  | { status: 'unregistered'; unregisteredAt?: Date }
  | { status: 'retry'; reason: string; retryAfterMs?: number }
  /** The push channel refused the request, and would refuse it again. The token is kept. */
  | { status: 'rejected'; reason: string };

export interface PushSender {
  /** A rejected promise counts as the result "retry". */
  sendPush: (message: PushMessage) => Promise<PushResult>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export function getPushPriority(isEmergency: boolean): PushPriority {
  return isEmergency ? 'high' : 'normal';
}

/** A push replaces an earlier one with the same collapse id in the phone's notification list. */
export function getCollapseId({ alertId, deliveryId }: PushData): string {
  return alertId ?? deliveryId;
}
