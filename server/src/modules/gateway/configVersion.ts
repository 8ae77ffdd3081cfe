import { and, eq, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { devices, pendants } from '../../db/schema';

/** Queues the device's settings for the gateway. `transaction` must hold the device's lock. */
export async function incrementConfigVersion(
  transaction: Transaction,
  deviceKey: number,
): Promise<void> {
  await transaction
    .update(pendants)
    .set({ configVersion: sql`${pendants.configVersion} + 1` })
    .from(devices)
    .where(and(eq(devices.key, deviceKey), eq(devices.imei, pendants.imei)));
}
