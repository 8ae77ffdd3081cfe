import type { AlertDelivery } from '@nearwell/server/modules/push/leaseDeliveries';
import { renderPushText } from '@nearwell/server/modules/push/renderPushText';
import { addMs, MINUTE_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

const NOW = new Date('2027-03-01T09:00:00Z');

const SOS_DELIVERY: AlertDelivery = {
  id: 'delivery-1',
  kind: 'alert',
  isEmergency: true,
  createdAt: NOW,
  failedAttemptCount: 0,
  token: 'token-1',
  tokenUpdatedAt: NOW,
  platform: 'ios',
  locale: 'en',
  allowsCriticalAlerts: false,
  deviceId: 'device-1',
  wearerName: 'Carmen',
  alertId: 'alert-1',
  alertType: 'sos',
  occurredAt: NOW,
  positionDescription: { kind: 'in_zone', zoneId: 'zone-1', zoneName: 'Home' },
  accuracyM: 12,
  fixAt: NOW,
  batteryPct: 19,
  zoneNames: ['Home'],
  ruleMinutes: 30,
  isAcknowledged: false,
  ackByName: null,
  isOtherPushRetrying: false,
  hasNewerEmergency: false,
};

function renderText(overrides: Partial<AlertDelivery>) {
  return renderPushText({ ...SOS_DELIVERY, ...overrides }, NOW);
}

function getTimeMinutesAgo(minuteCount: number) {
  return addMs(NOW, -minuteCount * MINUTE_MS);
}

describe('the title', () => {
  it.each([
    ['sos', 'Carmen pressed SOS'],
    ['fall', 'Carmen may have fallen'],
    ['battery', 'Carmen’s device is low on battery (19%)'],
    ['zone_entry', 'Carmen arrived at Home'],
    ['zone_exit', 'Carmen left Home'],
    ['out_of_zone', 'Carmen has been away from Home for 30 min'],
    ['inactivity', 'Carmen has not moved for 30 min'],
  ] as const)('of a %s alert is "%s"', (alertType, expectedTitle) => {
    expect(renderText({ alertType }).title).toBe(expectedTitle);
  });

  it('counts the zones of a rule that has too many to name', () => {
    const zoneNames = Array<string>(200).fill('Park');

    expect(renderText({ alertType: 'out_of_zone', zoneNames }).title).toBe(
      'Carmen has been away from all 200 zones for 30 min',
    );
  });

  it('names no caregiver whose account is deleted', () => {
    const { title } = renderText({ kind: 'acknowledged', isAcknowledged: true });

    expect(title).toBe('A caregiver acknowledged the alert');
  });
});

describe('the body', () => {
  it('gives no age for an event and a fix that are 2 min old', () => {
    const at = getTimeMinutesAgo(2);

    expect(renderText({ occurredAt: at, fixAt: at }).body).toBe('At Home.');
  });

  it('gives the age of an event that is 3 min old', () => {
    const { body } = renderText({ occurredAt: getTimeMinutesAgo(3) });

    expect(body).toBe('This happened 3 min ago. At Home.');
  });

  it('gives the age of an old fix', () => {
    const { body } = renderText({ fixAt: getTimeMinutesAgo(40) });

    expect(body).toBe('Position 40 min ago: at Home.');
  });

  it('gives the accuracy of an approximate fix', () => {
    const { body } = renderText({
      positionDescription: { kind: 'near_zone', zoneName: 'Home' },
      accuracyM: 2000,
    });

    expect(body).toBe('Near Home (accurate to about 2 km).');
  });

  it('says that no one has acknowledged in a reminder', () => {
    expect(renderText({ kind: 'reminder' }).body).toBe('No one has acknowledged yet. At Home.');
  });

  it('says that a press is a repeated one', () => {
    const text = renderText({ kind: 'repeated' });

    expect(text).toEqual({ title: 'Carmen pressed SOS again', body: 'At Home.' });
  });
});
