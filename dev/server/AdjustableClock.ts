import type { Clock } from '@nearwell/server/services/clock';
import { getElapsedMs } from '@nearwell/shared';

/** Runs in real time from `startTime` until it is paused, and can jump forward. */
export class AdjustableClock implements Clock {
  private offsetMs: number;
  private pausedAtMs: number | null = null;

  constructor(startTime = new Date()) {
    this.offsetMs = startTime.getTime() - Date.now();
  }

  now(): Date {
    return new Date((this.pausedAtMs ?? Date.now()) + this.offsetMs);
  }

  /** Afterwards only `advance` and `advanceTo` change the time. */
  pause(): void {
    this.pausedAtMs ??= Date.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** Does nothing when `time` has passed. */
  advanceTo(time: Date): void {
    this.advance(Math.max(0, getElapsedMs(this.now(), time)));
  }
}
