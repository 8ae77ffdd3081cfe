import { addMs, getDistanceM, getElapsedMs, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import { getGridPoint, moveToward, planRoute, snapToCrossing } from '../streets';
import type { GridOffset } from '../streets';

const STROLL_SPEED_MPS = 1.4;
/** Faster than life, so that leaving or entering a zone takes under a minute. */
const WALK_SPEED_MPS = 6;
/** Bounds the route after a gap in time, such as a computer's sleep. */
const MAX_STEP_MS = 15 * MINUTE_MS;
const HOME_RADIUS_M = 60;
const MAX_WALK_DISTANCE_M = 10_000;

/** Offsets from the crossing nearest to the wearer's home. */
const WALK_OUT_DESTINATION: GridOffset = [-6, 2];
const STROLL_START: GridOffset = [-3, 5];
const STROLL_LOOP: GridOffset[] = [[-3, 6], [-1, 6], [-1, 5], STROLL_START];

type Walk = 'walking_out' | 'walking_home' | 'strolling';
export type Activity = Walk | 'at_home' | 'away';

export interface TrackPoint extends Coordinates {
  at: Date;
}

/** The movement of the person who carries a simulated pendant. */
export class Wearer {
  position: Coordinates;
  private walk: Walk | null = null;
  private waypoints: Coordinates[] = [];

  constructor(
    private home: Coordinates,
    private time: Date,
  ) {
    this.position = home;
  }

  get isWalking(): boolean {
    return this.walk !== null;
  }

  get activity(): Activity {
    return (
      this.walk ?? (getDistanceM(this.home, this.position) < HOME_RADIUS_M ? 'at_home' : 'away')
    );
  }

  /** Ends any walk. A position more than MAX_WALK_DISTANCE_M from `home` becomes the new `home`. */
  setPosition({ lat, lng }: Coordinates): void {
    this.position = { lat, lng };
    this.walk = null;
    this.waypoints = [];
    if (getDistanceM(this.home, this.position) > MAX_WALK_DISTANCE_M) this.home = this.position;
  }

  startWalk(walk: Walk): void {
    const destinations: Record<Walk, Coordinates> = {
      walking_out: this.getPointNearHome(WALK_OUT_DESTINATION),
      walking_home: this.home,
      strolling: this.getPointNearHome(STROLL_START),
    };
    this.walk = walk;
    this.waypoints = planRoute(this.position, destinations[walk]);
  }

  /** Walks until `now`, and returns the waypoints passed on the way. */
  advanceTo(now: Date): TrackPoint[] {
    const speedMps = this.walk === 'strolling' ? STROLL_SPEED_MPS : WALK_SPEED_MPS;
    const elapsedMs = Math.min(getElapsedMs(this.time, now), MAX_STEP_MS);
    this.time = now;

    const passedPoints: TrackPoint[] = [];
    let remainingM = (elapsedMs / SECOND_MS) * speedMps;
    for (let waypoint = this.waypoints[0]; waypoint; waypoint = this.waypoints[0]) {
      const legM = getDistanceM(this.position, waypoint);
      if (legM > remainingM) {
        this.position = moveToward(this.position, waypoint, remainingM);
        return passedPoints;
      }
      remainingM -= legM;
      this.position = waypoint;
      passedPoints.push({ ...waypoint, at: addMs(now, (-remainingM / speedMps) * SECOND_MS) });
      this.removeFirstWaypoint();
    }
    this.walk = null;
    return passedPoints;
  }

  private removeFirstWaypoint(): void {
    this.waypoints.shift();
    if (this.waypoints.length === 0 && this.walk === 'strolling') {
      this.waypoints = STROLL_LOOP.map((offset) => this.getPointNearHome(offset));
    }
  }

  private getPointNearHome(offset: GridOffset): Coordinates {
    return getGridPoint(offset, snapToCrossing(this.home));
  }
}
