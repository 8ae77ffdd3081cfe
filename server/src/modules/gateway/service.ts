import type { PositionIntervalMin } from '@nearwell/shared';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { autoAnswerNumbers, devices, pendants, sosContacts } from '../../db/schema';

const CONFIG_PAGE_SIZE = 500;
/** Positions of an unclaimed pendant are discarded, so it reports as rarely as it can. */
const UNCLAIMED_POSITION_INTERVAL_MIN = 15;

interface PendantConfig {
  imei: string;
  configVersion: number;
  /** In call order. */
  sosNumbers: string[];
  autoAnswerNumbers: string[];
  positionIntervalMin: PositionIntervalMin;
}

/** Registers the pendant, or replaces the SIM number of one that is already registered. */
export async function registerPendant(
  { database }: ServerContext,
  { imei, simNumber }: { imei: string; simNumber: string },
): Promise<{ isNew: boolean }> {
  const { rowCount } = await database
    .insert(pendants)
    .values({ imei, simNumber })
    .onConflictDoNothing();
  const isNew = rowCount === 1;
  if (!isNew) await database.update(pendants).set({ simNumber }).where(eq(pendants.imei, imei));
  return { isNew };
}

/** Returns the unconfirmed configs of the pendants whose IMEI follows `cursor`. */
export async function listUnconfirmedConfigs(
  { database }: ServerContext,
  cursor = '',
): Promise<{ items: PendantConfig[]; nextCursor: string | null }> {
  const sosNumbersQuery = database
    .select({ phone: sosContacts.phone })
    .from(sosContacts)
    .where(eq(sosContacts.deviceKey, devices.key))
    .orderBy(sosContacts.callOrder);
  const autoAnswerNumbersQuery = database
    .select({ phone: autoAnswerNumbers.phone })
    .from(autoAnswerNumbers)
    .where(eq(autoAnswerNumbers.deviceKey, devices.key))
    .orderBy(autoAnswerNumbers.listIndex);

  // One statement reads one snapshot, so a version always comes with its own numbers.
  const rows = await database
    .select({
      imei: pendants.imei,
      configVersion: pendants.configVersion,
      sosNumbers: sql<string[]>`ARRAY${sosNumbersQuery}`,
      autoAnswerNumbers: sql<string[]>`ARRAY${autoAnswerNumbersQuery}`,
      positionIntervalMin: devices.positionIntervalMin,
    })
    .from(pendants)
    .leftJoin(devices, eq(devices.imei, pendants.imei))
    .where(
      and(lt(pendants.confirmedConfigVersion, pendants.configVersion), gt(pendants.imei, cursor)),
    )
    .orderBy(pendants.imei)
    .limit(CONFIG_PAGE_SIZE);

  return {
    items: rows.map((row) => ({
      ...row,
      positionIntervalMin: row.positionIntervalMin ?? UNCLAIMED_POSITION_INTERVAL_MIN,
    })),
    nextCursor: rows[CONFIG_PAGE_SIZE - 1]?.imei ?? null,
  };
}
