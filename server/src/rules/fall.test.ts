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

describe('evaluateFallCancel', () => {
  it('cancels a pending fall 9,999 ms after its receipt', () => {
    const now = addMs(START_TIME, 9999);

    expect(evaluateFallCancel([fall], now, now)).toEqual({
      cancelledFalls: [fall],
      lateFall: null,
    });
  });

  it('is late at 10,000 ms, even while the fall is still pending', () => {
    const evaluation = evaluateFallCancel([fall], START_TIME, addMs(START_TIME, 10_000));

    expect(evaluation).toEqual({ cancelledFalls: [], lateFall: fall });
  });

  it('cancels both reports of a fall that was detected twice', () => {
    const { cancelledFalls } = evaluateFallCancel([fall, { ...fall }], START_TIME, START_TIME);

    expect(cancelledFalls).toHaveLength(2);
  });

  it('does not cancel a pending fall that occurred 20 min before the latest one', () => {
    const earlierFall = { ...fall, occurredAt: getTimeAtMinute(-20) };

    const { cancelledFalls } = evaluateFallCancel([earlierFall, fall], START_TIME, START_TIME);

    expect(cancelledFalls).toEqual([fall]);
  });

  it('does not affect a fall dated after it', () => {
    expect(evaluateFallCancel([fall], addMs(START_TIME, -1), START_TIME)).toEqual(NO_EFFECT);
  });

  it('does not affect an SOS', () => {
    const sos = buildEmergency({ type: 'sos' });

    expect(evaluateFallCancel([sos], START_TIME, START_TIME)).toEqual(NO_EFFECT);
  });

  it('does not attribute a second cancel of the latest fall to an earlier open one', () => {
    const falls = [
      buildEmergency({ ...fall, state: 'open' }),
      buildEmergency({ ...fall, state: 'cancelled' }),
    ];

    expect(evaluateFallCancel(falls, START_TIME, START_TIME)).toEqual(NO_EFFECT);
  });

  it('does not affect a fall received over an hour earlier', () => {
    const openFall = buildEmergency({ ...fall, state: 'open' });
    const now = getTimeAtMinute(61);

    expect(evaluateFallCancel([openFall], now, now)).toEqual(NO_EFFECT);
  });
});
