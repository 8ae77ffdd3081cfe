import type { Clock } from '@nearwell/server/services/clock';
import { addMs } from '@nearwell/shared';

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  constructor(private currentTime: Date) {}

  now() {
    return this.currentTime;
  }

  advance(durationMs: number) {
    this.currentTime = addMs(this.currentTime, durationMs);
  }
}
