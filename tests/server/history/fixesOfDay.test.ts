import { addMs, createListSchema, fixSchema, getElapsedMs, HOUR_MS } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { createPairedDevice } from '../../support/factories';
import type { PairedDevice } from '../../support/factories';
import { buildPosition, sendMessages } from '../../support/gateway';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.advance(getElapsedMs(server.clock.now(), new Date('2027-11-02T12:00:00Z')));

async function createDeviceWithFixes(timeZone: string, fixTimes: string[]) {
  const paired = await createPairedDevice(server, { timeZone });
  await sendMessages(server, paired.device, ...fixTimes.map((at) => buildPosition(0, { at })));
  return paired;
}

function buildHourlyTimes(start: string, hourCount: number) {
  return Array.from({ length: hourCount }, (_, index) =>
    addMs(new Date(start), index * HOUR_MS).toISOString(),
  );
}

async function getFixTimes({ owner, device }: PairedDevice, day: string) {
  const response = await owner.client.get(`/devices/${device.id}/fixes`).query({ day }).expect(200);
  return createListSchema(fixSchema)
    .parse(response.body)
    .items.map((fix) => fix.at);
}

describe('the fixes of a day', () => {
  it('are oldest first, whatever the order of their arrival', async () => {
    const fixTimes = buildHourlyTimes('2027-11-01T08:00:00Z', 3);

    const paired = await createDeviceWithFixes('Europe/Madrid', fixTimes.toReversed());

    expect(await getFixTimes(paired, '2027-11-01')).toEqual(fixTimes);
  });

  it("run from midnight to midnight in the device's time zone", async () => {
    const paired = await createDeviceWithFixes('Asia/Tokyo', [
      '2027-10-19T14:59:59.999Z',
      '2027-10-19T15:00:00.000Z',
      '2027-10-20T14:59:59.999Z',
      '2027-10-20T15:00:00.000Z',
    ]);

    expect(await getFixTimes(paired, '2027-10-20')).toEqual([
      '2027-10-19T15:00:00.000Z',
      '2027-10-20T14:59:59.999Z',
    ]);
  });

  it('cover all 25 hours of the day on which daylight saving ends', async () => {
    const paired = await createDeviceWithFixes(
      'Europe/Madrid',
      buildHourlyTimes('2027-10-30T12:00:00Z', 48),
    );

    expect(await getFixTimes(paired, '2027-10-31')).toEqual(
      buildHourlyTimes('2027-10-30T22:00:00Z', 25),
    );
  });

  it('cover the 23 hours of a day on which daylight saving skips midnight', async () => {
    const paired = await createDeviceWithFixes(
      'America/Santiago',
      buildHourlyTimes('2027-09-04T12:00:00Z', 48),
    );

    expect(await getFixTimes(paired, '2027-09-05')).toEqual(
      buildHourlyTimes('2027-09-05T04:00:00Z', 23),
    );
  });

  it.each(['2027-10-01', '0000-01-01', '9999-12-31'])(
    'are empty on %s, a day without fixes',
    async (day) => {
      const paired = await createDeviceWithFixes('America/New_York', ['2027-11-01T08:00:00Z']);

      expect(await getFixTimes(paired, day)).toEqual([]);
    },
  );

  it.each(['2027-02-30', 'today', undefined])('are refused for the day %s', async (day) => {
    const { owner, device } = await createPairedDevice(server);

    const response = await owner.client
      .get(`/devices/${device.id}/fixes`)
      .query({ day })
      .expect(400);

    expect(response.body.error.fields).toHaveProperty('day');
  });
});
