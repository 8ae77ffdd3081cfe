import { describe, expect, it } from 'vitest';

import { parseMessage } from './parseMessage';

const RECEIVED_AT = new Date('2027-03-01T10:00:00Z');
const CLEAN_MESSAGE = {
  imei: '356938035643809',
  type: 'pos',
  lat: 41.3874,
  lng: 2.1686,
  acc: 12,
  src: 'gps',
  moving: true,
  bat: 64,
  at: '2027-03-01T09:59:00Z',
};

function parseVariant(overrides: object) {
  return parseMessage({ ...CLEAN_MESSAGE, ...overrides }, RECEIVED_AT);
}

describe('parseMessage', () => {
  it('parses a position message', () => {
    expect(parseVariant({})).toMatchObject({
      imei: '356938035643809',
      type: 'pos',
      at: new Date('2027-03-01T09:59:00Z'),
      hasDeviceTime: true,
      position: { lat: 41.3874, lng: 2.1686, accuracyM: 12, source: 'gps', moving: true },
      batteryPct: 64,
    });
  });

  it.each([
    { imei: 356938035643809 },
    { imei: '35-693803-564380-9' },
    { type: ' POS ' },
    { lat: '41.3874', lng: ' +2.1686 ', acc: '12', bat: '64' },
    { bat: 64.9 },
    { src: 'GPS' },
    { moving: 'TRUE' },
    { moving: 1 },
    { at: '2027-03-01T10:59:00+01:00' },
    { at: '2027-03-01T04:59:00.000-0500' },
    { at: '2027-03-01 09:59:00z' },
    { at: 1803895140 },
    { at: '1803895140000' },
    { firmware: '1.2' },
  ])('reads %j like the clean message', (overrides) => {
    expect(parseVariant(overrides)).toEqual(parseVariant({}));
  });

  it('reads "Fall Cancel" as fall_cancel', () => {
    expect(parseVariant({ type: 'Fall Cancel' })).toMatchObject({ type: 'fall_cancel' });
  });

  it('restores the leading zero of a numeric IMEI', () => {
    expect(parseVariant({ imei: 13227009086244 })).toMatchObject({ imei: '013227009086244' });
  });

  it.each([
    ['imei', { imei: undefined }],
    ['imei', { imei: '35693803564380\0' }],
    ['type', { type: null }],
    ['type', { type: 'alarm' }],
    ['lat', { lat: 214.7 }],
    ['lat', { lat: '' }],
    ['lng', { lng: null }],
    ['configVersion', { type: 'config_ack', configVersion: 1e308 }],
  ])('names %s in the rejection of %j', (field, overrides) => {
    expect(parseVariant(overrides)).toEqual({
      status: 'rejected',
      reason: expect.stringMatching(`^${field}: `),
    });
  });

  it.each([[null], [7], ['sos'], [[]]])('rejects %j, which is not an object', (input) => {
    expect(parseMessage(input, RECEIVED_AT)).toMatchObject({ status: 'rejected' });
  });

  it.each([
    ['is missing', undefined],
    ['is null', null],
    ['is not a time', 'yesterday'],
    ['has no offset', '2027-03-01T09:59:00'],
    ['is beyond the range of dates', 1e308],
    ['is over 2 minutes ahead', '2027-03-01T10:02:01Z'],
    ['is over 90 days old', '2026-12-01T09:59:59Z'],
  ])('uses the receipt time when at %s', (_name, at) => {
    expect(parseVariant({ at })).toMatchObject({ at: RECEIVED_AT, hasDeviceTime: false });
  });

  it.each(['2027-03-01T10:02:00Z', '2026-12-01T10:00:00Z'])('keeps at %s', (at) => {
    expect(parseVariant({ at })).toMatchObject({ at: new Date(at) });
  });

  it.each([
    ['gps', undefined, 30],
    ['wifi', 0, 100],
    ['cell', -5, 2000],
    ['bluetooth', null, 2000],
  ])('for src %s and acc %s assumes %i m', (src, acc, accuracyM) => {
    expect(parseVariant({ src, acc })).toMatchObject({ position: { accuracyM } });
  });

  it.each([undefined, null, '', -1, 101, 'full'])('drops bat %j', (bat) => {
    expect(parseVariant({ bat })).toMatchObject({ batteryPct: null });
  });

  it.each([undefined, null, 'sometimes'])('reads moving %j as unknown', (moving) => {
    expect(parseVariant({ moving })).toMatchObject({ position: { moving: null } });
  });

  it('reads 0,0 as no position', () => {
    expect(parseVariant({ lat: 0, lng: 0 })).toMatchObject({ position: null, batteryPct: 64 });
  });

  it('keeps a position on the prime meridian', () => {
    expect(parseVariant({ lng: 0 })).toMatchObject({ position: { lng: 0 } });
  });
});
