import { isEmergencyType } from '@nearwell/shared';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import type { AlertCursor, AlertQuery } from './alertQuery';
import type { Queryable } from '../../db/database';
import { accounts, alerts, devices, memberships } from '../../db/schema';

export interface AlertRow {
  alert: typeof alerts.$inferSelect;
  device: { id: string; wearerName: string };
  /** Null unless an account that still exists acknowledged the alert. */
  acknowledger: { id: string; displayName: string; phone: string | null } | null;
}

interface AlertFilter extends Omit<AlertQuery, 'deviceId'> {
  accountId: string;
  deviceKey?: number;
}

const NEWEST_FIRST = [desc(alerts.createdAt), desc(alerts.occurredAt), desc(alerts.sequenceNumber)];
/** Null for a former caregiver, whose profile is no longer shared with the others. */
const CAREGIVER_PHONE = sql<string | null>`
  CASE WHEN ${memberships.id} IS NOT NULL THEN ${accounts.phone} END`;

/** Returns undefined for an unknown alert, and for one of a device that is not the account's. */
export async function findAlertRow(
  database: Queryable,
  accountId: string,
  alertId: string,
): Promise<AlertRow | undefined> {
  const deviceKeys = database
    .select({ deviceKey: memberships.deviceKey })
    .from(memberships)
    .where(eq(memberships.accountId, accountId));
  const condition = and(eq(alerts.id, alertId), inArray(alerts.deviceKey, deviceKeys));
  const [row] = await selectAlertRows(database, condition);
  return row;
}

/** Merges the newest `maxCount` alerts of each device, so that older alerts are never read. */
export function findAlertRows(
  database: Queryable,
  filter: AlertFilter,
  maxCount: number,
): Promise<AlertRow[]> {
  const { id, createdAt, occurredAt, sequenceNumber } = alerts;
  const matches = database
    .select({ id, createdAt, occurredAt, sequenceNumber })
    .from(alerts)
    .where(
      and(
        eq(alerts.deviceKey, memberships.deviceKey),
        filter.state && inArray(alerts.state, filter.state),
        filter.type && inArray(alerts.type, filter.type),
        filter.cursor && buildCursorCondition(filter.cursor),
      ),
    );
  // A device has few unresolved emergencies. Given ORDER BY and LIMIT, the planner may look for
  // them along the whole of alerts_page_index instead of using alerts_unresolved_index.
  const candidates = selectsUnresolvedEmergencies(filter)
    ? matches.as('candidates')
    : matches
        .orderBy(...NEWEST_FIRST)
        .limit(maxCount)
        .as('candidates');

  const pageIds = database
    .select({ id: candidates.id })
    .from(memberships)
    .crossJoinLateral(candidates)
    .where(
      and(
        eq(memberships.accountId, filter.accountId),
        filter.deviceKey === undefined ? undefined : eq(memberships.deviceKey, filter.deviceKey),
      ),
    )
    .orderBy(
      desc(candidates.createdAt),
      desc(candidates.occurredAt),
      desc(candidates.sequenceNumber),
    )
    .limit(maxCount);
  return selectAlertRows(database, inArray(alerts.id, pageIds));
}

function selectAlertRows(database: Queryable, condition: SQL | undefined): Promise<AlertRow[]> {
  return database
    .select({
      alert: alerts,
      device: { id: devices.id, wearerName: devices.wearerName },
      acknowledger: { id: accounts.id, displayName: accounts.displayName, phone: CAREGIVER_PHONE },
    })
    .from(alerts)
    .innerJoin(devices, eq(devices.key, alerts.deviceKey))
    .leftJoin(accounts, and(eq(accounts.id, alerts.ackBy), isNull(accounts.deletionRequestedAt)))
    .leftJoin(
      memberships,
      and(eq(memberships.deviceKey, alerts.deviceKey), eq(memberships.accountId, alerts.ackBy)),
    )
    .where(condition)
    .orderBy(...NEWEST_FIRST);
}

function buildCursorCondition(cursor: AlertCursor): SQL {
  return sql`(${alerts.createdAt}, ${alerts.occurredAt}, ${alerts.sequenceNumber})
    < (${cursor.createdAt}, ${cursor.occurredAt}, ${cursor.sequenceNumber})`;
}

function selectsUnresolvedEmergencies({ state: states, type: types }: AlertFilter): boolean {
  if (!states || !types) return false;
  return (
    types.every(isEmergencyType) && states.every((state) => state === 'pending' || state === 'open')
  );
}
