import { runFrozenInstance } from '@nearwell/bench/faults/frozenInstance';
import { runHeldPush } from '@nearwell/bench/faults/heldPush';
import { runKills } from '@nearwell/bench/faults/kills';
import { closeAllScopes } from '@nearwell/bench/support/cleanup';
import { afterAll, describe, expect, it } from 'vitest';

const NO_LOSS = { wrongAlertImeis: [], unreachedTokens: [], tokensPushedAfterCancel: [] };

// A test that times out has not stopped its server processes.
afterAll(closeAllScopes);

describe('the production server, in processes of its own', { timeout: 180_000 }, () => {
  it('loses no emergency while two instances are killed at random moments', async () => {
    const result = await runKills({ deviceCount: 60, killCount: 3 });

    expect(result).toMatchObject({ acceptedCount: 60, ...NO_LOSS });
  });

  it('retries the pushes that a killed instance held', async () => {
    const result = await runHeldPush(1);

    expect(result).toMatchObject({ interruptedPushCount: 2, ...NO_LOSS });
  });

  it('pushes an SOS while a frozen instance holds the lock of its device', async () => {
    const result = await runFrozenInstance(1);

    expect(result).toMatchObject({ acceptedCount: 1, ...NO_LOSS });
  });

  it('answers 503 to the batch during which it was frozen', async () => {
    const { interruptedStatus } = await runFrozenInstance(1);

    expect(interruptedStatus).toBe(503);
  });
});
