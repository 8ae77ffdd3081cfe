import { describe, expect, it } from 'vitest';

import { normalizePhone, normalizeSimNumber } from './phone';

describe('normalizePhone', () => {
  it.each([
    ['spaces', ' +34 600 00 00 01 '],
    ['brackets and dashes', '(+34) 600-00-00-01'],
    ['dots', '+34.600.000.001'],
    ['the 00 prefix', '0034 600 000 001'],
    ['direction marks and no-break spaces', '\u202A+34\u00A0600\u00A0000\u2011001\u202C'],
  ])('accepts a number with %s', (_description, text) => {
    expect(normalizePhone(text)).toBe('+34600000001');
  });

  it('reads a national number in the given region', () => {
    expect(normalizePhone('07700 900123', 'GB')).toBe('+447700900123');
  });

  it('drops a bracketed trunk prefix', () => {
    expect(normalizePhone('+44 (0)7700 900123')).toBe('+447700900123');
  });

  it.each([
    ['a national number without a region', '600 00 00 01'],
    ['a number that is too short', '+34 600 00'],
    ['a number with an extension', '+34 930 00 00 01 ext. 12'],
    ['text around a number', 'call +34600000001'],
  ])('rejects %s', (_description, text) => {
    expect(normalizePhone(text)).toBeNull();
  });
});

describe('normalizeSimNumber', () => {
  it('accepts a 13-digit Spanish M2M number', () => {
    expect(normalizeSimNumber('+34 590 1234 567 890')).toBe('+345901234567890');
  });
});
