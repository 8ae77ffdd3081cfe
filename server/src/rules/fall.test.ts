import { addMs } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { evaluateFallCancel, getFallDeadline } from './fall';
import { buildEmergency, getTimeAtMinute, START_TIME } from './testFactories';

const NO_EFFECT = { cancelledFalls: [], lateFall: null };
const fall = buildEmergency({
  type: 'fall',
  state: 'pending',
  fallDeadlineAt: getFallDeadline(START_TIME),
});

function buildCancel(occurredAt: Date, implausibleAtMs: number | null = null) {
  return { occurredAt, implausibleAtMs };
}

describe('evaluateFallCancel', () => {
  it('cancels a pending fall 9,999 ms after its receipt', () => {
    const now = addMs(START_TIME, 9999);

    expect(evaluateFallCancel([fall], buildCancel(now), now)).toEqual({
      cancelledFalls: [fall],
      lateFall: null,
    });
  });

  it('is late at 10,000 ms, even while the fall is still pending', () => {
    const evaluation = evaluateFallCancel(
      [fall],
      buildCancel(START_TIME),
      addMs(START_TIME, 10_000),
    );

    expect(evaluation).toEqual({ cancelledFalls: [], lateFall: fall });
  });

  it('cancels both reports of a fall that was detected twice', () => {
    const { cancelledFalls } = evaluateFallCancel(
      [fall, { ...fall }],
      buildCancel(START_TIME),
      START_TIME,
    );

    expect(cancelledFalls).toHaveLength(2);
  });

  it('does not cancel a pending fall that occurred 20 min before the latest one', () => {
    const earlierFall = { ...fall, occurredAt: getTimeAtMinute(-20) };

    const { cancelledFalls } = evaluateFallCancel(
      [earlierFall, fall],
      buildCancel(START_TIME),
      START_TIME,
    );

    expect(cancelledFalls).toEqual([fall]);
  });

  it('does not affect a fall dated after it', () => {
    expect(evaluateFallCancel([fall], buildCancel(addMs(START_TIME, -1)), START_TIME)).toEqual(
      NO_EFFECT,
    );
  });

  it('does not affect a fall that the same wrong clock dates after it', () => {
    const laterFall = { ...fall, implausibleAtMs: 2000 };
    const cancel = buildCancel(START_TIME, 1000);

    expect(evaluateFallCancel([laterFall], cancel, START_TIME)).toEqual(NO_EFFECT);
  });

  it('cancels a fall from a wrong clock that has since been corrected', () => {
    const futureFall = { ...fall, implausibleAtMs: Date.UTC(2040, 0) };

    const evaluation = evaluateFallCancel([futureFall], buildCancel(START_TIME), START_TIME);

    expect(evaluation.cancelledFalls).toEqual([futureFall]);
  });

  it('does not affect an SOS', () => {
    const sos = buildEmergency({ type: 'sos' });

    expect(evaluateFallCancel([sos], buildCancel(START_TIME), START_TIME)).toEqual(NO_EFFECT);
  });

  it('does not attribute a second cancel of the latest fall to an earlier open one', () => {
    const falls = [
      buildEmergency({ ...fall, state: 'open' }),
      buildEmergency({ ...fall, state: 'cancelled' }),
    ];

    expect(evaluateFallCancel(falls, buildCancel(START_TIME), START_TIME)).toEqual(NO_EFFECT);
  });

  it('does not affect a fall received over an hour earlier', () => {
    const openFall = buildEmergency({ ...fall, state: 'open' });
    const now = getTimeAtMinute(61);

    expect(evaluateFallCancel([openFall], buildCancel(now), now)).toEqual(NO_EFFECT);
  });
});
