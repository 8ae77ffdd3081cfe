import { describe, expect, it } from 'vitest';

import { buildDayHistory, findOngoingPeriod, isTrackComplete } from './dayHistory';
import { buildTrack, DAY, getTimeAtMinute, TIME_ZONE } from './testFactories';
import type { TrackPoint } from './track';

const MORNING = { durationMin: 600 };
const NEXT_DAY_MINUTE = 2000;

function loadHistory(points: TrackPoint[], loadedAtMinute: number) {
  const track = { points, loadedAtMs: getTimeAtMinute(loadedAtMinute) };
  const history = buildDayHistory(track, DAY, TIME_ZONE);
  return { ...history, ongoingPeriod: findOngoingPeriod(history.periods, track, track.loadedAtMs) };
}

describe('the start of a day', () => {
  it('is an overnight stay when fixes begin at midnight', () => {
    expect(loadHistory(buildTrack([MORNING]), 600).overnightStay).toBeDefined();
  });

  it('is no overnight stay when fixes begin at 8:00', () => {
    expect(loadHistory(buildTrack([MORNING]).slice(480), 600).overnightStay).toBeUndefined();
  });
});

describe('the end of a day', () => {
  it('is a gap when fixes stop hours before midnight', () => {
    const { periods } = loadHistory(buildTrack([MORNING]), NEXT_DAY_MINUTE);

    expect(periods.at(-1)).toMatchObject({ kind: 'gap', startMs: getTimeAtMinute(600) });
  });

  it('is no gap when fixes last until midnight', () => {
    expect(
      loadHistory(buildTrack([{ durationMin: 1439 }], 15), NEXT_DAY_MINUTE).periods,
    ).toHaveLength(1);
  });

  it('is no gap when fixes last until the track was loaded', () => {
    expect(loadHistory(buildTrack([MORNING]), 605).periods).toHaveLength(1);
  });
});

describe('the last stay', () => {
  it('is ongoing 15 minutes after its last fix', () => {
    expect(loadHistory(buildTrack([MORNING]), 615).ongoingPeriod?.kind).toBe('stay');
  });

  it('is not ongoing 16 minutes after its last fix', () => {
    expect(loadHistory(buildTrack([MORNING]), 616).ongoingPeriod).toBeUndefined();
  });

  it('is not ongoing when the newest fix is coarse', () => {
    const points = buildTrack([MORNING, { durationMin: 5, accuracyM: 2000 }]);

    expect(loadHistory(points, 605).ongoingPeriod).toBeUndefined();
  });
});

describe('isTrackComplete', () => {
  it.each([
    [1439, false],
    [1440, true],
  ])('for a track loaded at minute %i of the day is %s', (minute, expected) => {
    const track = { points: [], loadedAtMs: getTimeAtMinute(minute) };

    expect(isTrackComplete(track, DAY, TIME_ZONE)).toBe(expected);
  });
});
