import { describe, expect, it } from 'vitest';

import { canJoinSos } from './sos';
import { buildEmergency, getTimeAtMinute, START_TIME } from './testFactories';

const openSos = buildEmergency({ lastPressAt: START_TIME, lastPressReceivedAt: START_TIME });

describe('canJoinSos', () => {
  it('joins a press 5 minutes after the last', () => {
    expect(canJoinSos(openSos, getTimeAtMinute(5), getTimeAtMinute(5))).toBe(true);
  });

  it('does not join a press received 6 minutes later from a stuck clock', () => {
    expect(canJoinSos(openSos, START_TIME, getTimeAtMinute(6))).toBe(false);
  });

  it.each([6, -6])('does not join a press of the same backlog dated %i minutes away', (minute) => {
    expect(canJoinSos(openSos, getTimeAtMinute(minute), START_TIME)).toBe(false);
  });

  it('does not join an acknowledged SOS', () => {
    expect(canJoinSos({ ...openSos, state: 'acknowledged' }, START_TIME, START_TIME)).toBe(false);
  });

  it('does not join an open fall', () => {
    expect(canJoinSos(buildEmergency({ type: 'fall' }), START_TIME, START_TIME)).toBe(false);
  });
});
