import { expect, it } from 'vitest';

import { en } from './en';
import { es } from './es';

/** Returns `texts` with each text replaced by its sorted placeholders. */
function extractPlaceholders(texts: object): unknown {
  return JSON.parse(JSON.stringify(texts), (_key, value: unknown) =>
    typeof value === 'string' ? [...new Set(value.match(/{{\w+}}/g))].sort() : value,
  );
}

it('uses the same placeholders in Spanish as in English', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
