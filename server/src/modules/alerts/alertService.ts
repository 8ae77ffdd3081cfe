import type { Alert, AlertEvent, AlertPage } from '@nearwell/shared';

import { formatCursor } from './alertQuery';
import type { AlertQuery } from './alertQuery';
import { findAlertRow, findAlertRows } from './alertRepository';
import type { AlertRow } from './alertRepository';
import { buildTimeline, findTimelineRecords } from './timeline';
import type { Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { getDeviceAccess } from '../devices/deviceAccess';

const PAGE_SIZE = 50;

export async function listAlerts(
  database: Queryable,
  accountId: string,
  { deviceId, ...query }: AlertQuery,
): Promise<AlertPage> {
  const access = deviceId ? await getDeviceAccess(database, accountId, deviceId) : undefined;
  const filter = { ...query, accountId, deviceKey: access?.deviceKey };
  // The extra row tells whether another page follows.
  const rows = await findAlertRows(database, filter, PAGE_SIZE + 1);

  const pageRows = rows.slice(0, PAGE_SIZE);
  const alertIds = pageRows.map(({ alert }) => alert.id);
  const records = await findTimelineRecords(database, alertIds);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => toAlert(row, buildTimeline(row, records))),
    nextCursor: lastRow && rows.length > PAGE_SIZE ? formatCursor(lastRow.alert) : null,
  };
}

export async function getAlert(
  database: Queryable,
  accountId: string,
  alertId: string,
): Promise<Alert> {
  const row = await getAlertRow(database, accountId, alertId);
  const records = await findTimelineRecords(database, [alertId]);
  return toAlert(row, buildTimeline(row, records));
}

/** Throws the same 404 for an unknown alert and for one that the account may not see. */
export async function getAlertRow(
  database: Queryable,
  accountId: string,
  alertId: string,
): Promise<AlertRow> {
  const row = await findAlertRow(database, accountId, alertId);
  if (!row) throw new HttpError('not_found', `Alert ${alertId} was not found`);
  return row;
}

function toAlert({ alert, device, acknowledger }: AlertRow, events: AlertEvent[]): Alert {
  return {
    id: alert.id,
    deviceId: device.id,
    wearerName: device.wearerName,
    type: alert.type,
    state: alert.state,
    refId: alert.refId,
    createdAt: alert.createdAt.toISOString(),
    occurredAt: alert.occurredAt.toISOString(),
    fallDeadlineAt: alert.fallDeadlineAt?.toISOString() ?? null,
    lat: alert.lat,
    lng: alert.lng,
    accuracyM: alert.accuracyM,
    fixAt: alert.fixAt?.toISOString() ?? null,
    positionDescription: alert.positionDescription,
    batteryPct: alert.batteryPct,
    zoneNames: alert.zoneNames,
    ruleMinutes: alert.ruleMinutes,
    ackAt: alert.ackAt?.toISOString() ?? null,
    ackBy: acknowledger?.id ?? null,
    ackByName: acknowledger?.displayName ?? null,
    ackByPhone: acknowledger?.phone ?? null,
    events,
  };
}
