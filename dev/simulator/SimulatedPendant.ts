import { getLatestDate } from '@nearwell/server/rules/dates';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@nearwell/shared';

import type { PendantProfile } from './fleet';
import type { PendantConfig, PendantMessage } from './GatewayClient';
import type { PendantAction } from './pendantAction';
import { Wearer } from './Wearer';
import type { Activity, TrackPoint } from './Wearer';

/** Shorter than the app's polling interval, so that every poll moves the pin. */
const WALKING_REPORT_INTERVAL_MS = 8 * SECOND_MS;
const ACCURACY_M = 12;
const INITIAL_BATTERY_PCT = 92;

/** What the server has stored about a paired pendant. */
export interface Pairing {
  imei: string;
  wearerName: string;
  positionIntervalMin: number;
  batteryPct: number | null;
  lastFix: TrackPoint | null;
}

export interface PendantStatus extends Pick<PendantProfile, 'imei' | 'simNumber'> {
  /** Null while the pendant is unclaimed. */
  wearerName: string | null;
  activity: Activity | 'silent';
  batteryPct: number;
}

/** A pendant's firmware, without I/O: each method returns the messages to send. */
export class SimulatedPendant {
  private readonly wearer: Wearer;
  private wearerName: string | null = null;
  private positionIntervalMin: number | null = null;
  private batteryPct = INITIAL_BATTERY_PCT;
  private lastFixAt: Date | null = null;
  private isSilent = false;

  constructor(
    readonly profile: PendantProfile,
    now: Date,
  ) {
    this.wearer = new Wearer(profile.home, now);
  }

  getStatus(): PendantStatus {
    return {
      imei: this.profile.imei,
      simNumber: this.profile.simNumber,
      wearerName: this.wearerName,
      activity: this.isSilent ? 'silent' : this.wearer.activity,
      batteryPct: this.batteryPct,
    };
  }

  /** Continues from readings that the seed, an earlier run or curl sent for this pendant. */
  syncPairing(pairing: Pairing | undefined): void {
    this.wearerName = pairing?.wearerName ?? null;
    this.batteryPct = pairing?.batteryPct ?? INITIAL_BATTERY_PCT;
    if (!pairing) {
      this.resetForNextWearer();
      return;
    }

    // The gateway routes do not repeat a config that was confirmed in an earlier run.
    this.positionIntervalMin ??= pairing.positionIntervalMin;
    const { lastFix } = pairing;
    if (lastFix && (!this.lastFixAt || lastFix.at > this.lastFixAt)) {
      this.wearer.setPosition(lastFix);
      this.lastFixAt = lastFix.at;
    }
  }

  applyConfig({ configVersion, positionIntervalMin }: PendantConfig, now: Date): PendantMessage[] {
    if (this.isSilent) return [];
    this.positionIntervalMin = positionIntervalMin;
    return [{ imei: this.profile.imei, type: 'config_ack', at: now, configVersion }];
  }

  /** Returns a fix for each corner passed since the last call, and one for `now` if it is due. */
  advanceTo(now: Date): PendantMessage[] {
    const passedPoints = this.wearer.advanceTo(now);
    if (this.isSilent || this.wearerName === null) return [];

    const messages = passedPoints.map((point) => this.recordReport('pos', point, true));
    const hasArrived = passedPoints.length > 0 && !this.wearer.isWalking;
    if (hasArrived || this.isFixDue(now)) messages.push(this.recordCurrentReport('pos', now));
    return messages;
  }

  /** Any action other than "go_silent" ends a silence. */
  performAction(action: PendantAction, now: Date): PendantMessage[] {
    this.isSilent = action.type === 'go_silent';
    switch (action.type) {
      case 'sos':
      case 'fall':
      case 'fall_cancel':
        return [this.recordCurrentReport(action.type, now)];
      case 'set_battery':
        this.batteryPct = action.batteryPct;
        return [this.recordCurrentReport('battery', now)];
      case 'resume':
        return [this.recordCurrentReport('heartbeat', now)];
      case 'walk_out':
        this.wearer.startWalk('walking_out');
        return [];
      case 'walk_home':
        this.wearer.startWalk('walking_home');
        return [];
      case 'stroll':
        this.wearer.startWalk('strolling');
        return [];
      case 'go_silent':
        return [];
    }
  }

  private resetForNextWearer(): void {
    this.wearer.setPosition(this.profile.home);
    this.lastFixAt = null;
    this.isSilent = false;
  }

  private isFixDue(now: Date): boolean {
    if (this.lastFixAt === null || this.positionIntervalMin === null) return true;
    const intervalMs = this.wearer.isWalking
      ? WALKING_REPORT_INTERVAL_MS
      : this.positionIntervalMin * MINUTE_MS;
    return getElapsedMs(this.lastFixAt, now) >= intervalMs;
  }

  private recordCurrentReport(type: PendantMessage['type'], now: Date): PendantMessage {
    return this.recordReport(type, { ...this.wearer.position, at: now }, this.wearer.isWalking);
  }

  private recordReport(
    type: PendantMessage['type'],
    point: TrackPoint,
    moving: boolean,
  ): PendantMessage {
    // A corner can be dated before an event that was sent since the last call of `advanceTo`.
    this.lastFixAt = getLatestDate(point.at, this.lastFixAt);
    const { imei } = this.profile;
    return { imei, type, ...point, acc: ACCURACY_M, src: 'gps', moving, bat: this.batteryPct };
  }
}
