import { getElapsedMs } from '@nearwell/shared';
import type { AlertEvent } from '@nearwell/shared';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { AlertRow } from './alertRepository';
import type { Queryable } from '../../db/database';
import { accounts, alertEvents, alertRecipients } from '../../db/schema';

/** Orders events that have the same time: a cause comes before its effect. */
const EVENT_ORDER: AlertEvent['type'][] = [
  'opened',
  'sent',
  'repeated',
  'reminded',
  'cancelled',
  'late_cancel',
  'acknowledged',
];

interface TimelineRecords {
  events: (typeof alertEvents.$inferSelect)[];
  /** Earliest first. `displayName` is null for an account that awaits deletion. */
  recipients: { alertId: string; firstSentAt: Date; displayName: string | null }[];
}

type TimelineEntry = Omit<AlertEvent, 'at'> & { at: Date };

export async function findTimelineRecords(
  database: Queryable,
  alertIds: string[],
): Promise<TimelineRecords> {
  if (alertIds.length === 0) return { events: [], recipients: [] };

  const events = await database
    .select()
    .from(alertEvents)
    .where(inArray(alertEvents.alertId, alertIds));
  const { alertId, accountId, firstSentAt } = alertRecipients;
  const recipients = await database
    .select({ alertId, firstSentAt, displayName: accounts.displayName })
    .from(alertRecipients)
    .leftJoin(accounts, and(eq(accounts.id, accountId), isNull(accounts.deletionRequestedAt)))
    .where(inArray(alertId, alertIds))
    .orderBy(firstSentAt, accounts.displayName);
  return { events, recipients };
}

export function buildTimeline(
  { alert, acknowledger }: AlertRow,
  records: TimelineRecords,
): AlertEvent[] {
  const entries = records.events
    .filter(({ alertId }) => alertId === alert.id)
    .map(({ type, at }): TimelineEntry => ({ type, at, names: [] }));

  const recipients = records.recipients.filter(({ alertId }) => alertId === alert.id);
  const [firstRecipient] = recipients;
  if (firstRecipient) {
    const names = recipients.map(({ displayName }) => displayName).filter((name) => name !== null);
    entries.push({ type: 'sent', at: firstRecipient.firstSentAt, names });
  }
  if (alert.ackAt) {
    const names = acknowledger ? [acknowledger.displayName] : [];
    entries.push({ type: 'acknowledged', at: alert.ackAt, names });
  }

  // "raised" is not sorted, because it has the device's time, which may be ahead of the server's.
  const raised: TimelineEntry = { type: 'raised', at: alert.occurredAt, names: [] };
  return [raised, ...entries.sort(compareEntries)].map((entry) => ({
    ...entry,
    at: entry.at.toISOString(),
  }));
}

function compareEntries(a: TimelineEntry, b: TimelineEntry): number {
  return getElapsedMs(b.at, a.at) || EVENT_ORDER.indexOf(a.type) - EVENT_ORDER.indexOf(b.type);
}
