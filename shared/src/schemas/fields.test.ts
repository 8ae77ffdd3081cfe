import { describe, expect, it } from 'vitest';

import { emailSchema } from './fields';

describe('emailSchema', () => {
  it.each([
    ' Marc@Example.com ',
    'Marc Puig <marc@example.com>',
    'mailto:marc@example.com',
    '\u202Amarc@example.com\u202C',
  ])('reads the address in %j', (text) => {
    expect(emailSchema.parse(text)).toBe('marc@example.com');
  });

  it.each([
    'Marc <marc@example.com>, Anna <anna@example.com>',
    'marc@example.com, <anna@example.com>',
  ])('refuses the two addresses in %j', (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});
