import fc from 'fast-check';

const HOSTILE_TEXTS = [
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'; DROP TABLE accounts; --",
  '__proto__',
  'constructor',
  '9'.repeat(400),
  '0000-01-01',
  '9999-12-31T23:59:59Z',
  '00000000-0000-0000-0000-000000000000',
];

/** As JSON source, because 1e999 has no JavaScript value that serializes to it. */
const EXTREME_NUMBERS = [
  '-1',
  '-0',
  '0.5',
  '32768',
  '2147483648',
  '9007199254740993',
  '1e39',
  '1e-46',
  '5e-324',
  '1e308',
  '1e999',
  '-1e999',
];

const HOSTILE_JSON = [
  ...HOSTILE_TEXTS.map((text) => JSON.stringify(text)),
  ...EXTREME_NUMBERS,
  'null',
  '[]',
  '{}',
];

const HOSTILE_URL_COMPONENTS = [
  '%00',
  'a%00b',
  '%',
  '%ED%A0%80',
  '%FF',
  ...EXTREME_NUMBERS,
  ...HOSTILE_TEXTS.filter((text) => /^[\w:-]+$/.test(text)),
];

/** The source of any JSON value. */
export const jsonArbitrary = fc.json({ stringUnit: 'binary', maxDepth: 2 });

export const urlComponentArbitrary = fc.string({ unit: 'binary' }).map(encodeURIComponent);

/** Returns fast-check parameters that try each of `examples`, then seeded random values. */
function buildParameters(examples: string[]): fc.Parameters<[string]> {
  return {
    seed: 20_270_301,
    numRuns: examples.length + 10,
    examples: examples.map((example) => [example]),
  };
}

export const JSON_PARAMETERS = buildParameters(HOSTILE_JSON);
export const URL_COMPONENT_PARAMETERS = buildParameters(HOSTILE_URL_COMPONENTS);

/** Returns the JSON source of `input` once for each value in it, with that value set to `json`. */
export function replaceEachValue(input: unknown, json: string): string[] {
  const placeholder = '<placeholder>';
  return listVariants(input, placeholder).map((variant) =>
    JSON.stringify(variant).replace(`"${placeholder}"`, () => json),
  );
}

function listVariants(input: unknown, replacement: string): unknown[] {
  if (typeof input !== 'object' || input === null) return [replacement];
  const nestedVariants = Object.entries(input).flatMap(([key, value]) =>
    listVariants(value, replacement).map((variant) =>
      Object.assign(structuredClone(input), { [key]: variant }),
    ),
  );
  return [replacement, ...nestedVariants];
}
