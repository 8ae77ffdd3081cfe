import { create } from 'zustand';

/** "unavailable": permission is granted, but the phone has no token or the server has no sender. */
export type PushStatus = 'unknown' | 'on' | 'silent' | 'requestable' | 'denied' | 'unavailable';

export const usePushStatusStore = create<{ status: PushStatus }>(() => ({ status: 'unknown' }));
