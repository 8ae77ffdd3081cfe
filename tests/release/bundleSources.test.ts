import { describe, expect, it } from 'vitest';

import { findBundleProblems } from './bundleSources';

describe('findBundleProblems', () => {
  it.each([
    '/dev/preview/map/SvgMap.tsx',
    '/node_modules/@nearwell/dev/services/FakePushGateway.ts',
    '/node_modules/react-native-web/dist/index.js',
  ])('reports %s', (source) => {
    expect(findBundleProblems(['/app/index.ts', source])).toEqual([`contains ${source}`]);
  });

  it("accepts a library's own dev directory", () => {
    expect(findBundleProblems(['/app/index.ts', '/node_modules/expo/src/dev/index.ts'])).toEqual(
      [],
    );
  });

  it('reports a bundle that lacks the production entry point', () => {
    expect(findBundleProblems(['../dev/phone/index.ts'])).toEqual([
      'does not contain /app/index.ts',
    ]);
  });
});
