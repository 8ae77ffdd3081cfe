import { isEmergencyType } from '@nearwell/shared';
import type { Alert } from '@nearwell/shared';
import { eq } from 'drizzle-orm';

import { getAlert, getAlertRow } from './alertService';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';
import { alerts } from '../../db/schema';
import { HttpError } from '../../errors';
import { lockDevice } from '../devices/deviceAccess';
import { enqueuePushes } from '../push/enqueuePushes';
import type { CaregiverPush } from '../push/enqueuePushes';

/** The first acknowledgement wins; a later one returns the alert unchanged. */
export async function acknowledgeAlert(
  { database, clock }: ServerContext,
  accountId: string,
  alertId: string,
): Promise<Alert> {
  const { deviceKey } = (await getAlertRow(database, accountId, alertId)).alert;

  await runInTransaction(database, async (transaction) => {
    await lockDevice(transaction, deviceKey);
    // The state and the membership may have changed before the lock was granted.
    const { alert } = await getAlertRow(transaction, accountId, alertId);
    if (alert.state === 'acknowledged') return;
    if (alert.state !== 'open') {
      throw new HttpError('alert_not_open', `state must be "open", received "${alert.state}"`);
    }

    const now = clock.now();
    await transaction
      .update(alerts)
      .set({ state: 'acknowledged', ackAt: now, ackBy: accountId, nextReminderAt: null })
      .where(eq(alerts.id, alertId));

    if (!isEmergencyType(alert.type)) return;
    const push: CaregiverPush = {
      deviceKey,
      alertId,
      kind: 'acknowledged',
      isEmergency: false,
      excludedAccountId: accountId,
    };
    await enqueuePushes(transaction, [push], now);
  });

  return getAlert(database, accountId, alertId);
}
