import type { Clock } from '@nearwell/server/services/clock';
import { getElapsedMs } from '@nearwell/shared';

/** Runs in real time from `startTime`, and can jump forward. */
export class AdjustableClock implements Clock {
  private offsetMs: number;

  constructor(startTime = new Date()) {
    this.offsetMs = startTime.getTime() - Date.now();
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** Does nothing when `time` has passed. */
  advanceTo(time: Date): void {
    this.advance(Math.max(0, getElapsedMs(this.now(), time)));
  }
}
