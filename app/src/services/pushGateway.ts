import type { PushData, PushPlatform } from '@nearwell/shared';

export type Unsubscribe = () => void;

/**
 * "silent": pushes arrive, but an emergency makes no sound. "requestable": the system prompt can
 * still be shown. "denied": only system settings can help.
 */
export type PushPermission = 'granted' | 'silent' | 'requestable' | 'denied';

export interface PushToken {
  token: string;
  platform: PushPlatform;
  allowsCriticalAlerts: boolean;
}

export interface ReceivedPush {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  /** Never prompts. A blocked emergency channel counts as "denied". */
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt, and resolves once the user has answered. */
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Resolves to true while Android's emergency channel does not override Do Not Disturb. */
  needsDoNotDisturbOverride: () => Promise<boolean>;
  /** Opens the page of Android's settings that has that override. */
  openEmergencyChannelSettings: () => Promise<void>;
  /** Needs no permission. Rejects when the platform cannot issue a token. */
  register: () => Promise<PushToken>;
  /** Reports that the token differs from the one that `register` last returned. */
  onTokenChange: (handler: () => void) => Unsubscribe;
  /** Reports a push that arrives in the foreground. The app itself shows routine ones as a toast. */
  onMessage: (handler: (push: ReceivedPush) => void) => Unsubscribe;
  /** Reports a tapped push, including the one that launched the app before `handler` existed. */
  onOpen: (handler: (data: PushData) => void) => Unsubscribe;
}
