import { ESLint } from 'eslint';
import { configs as typescriptConfigs } from 'typescript-eslint';
import { describe, expect, it } from 'vitest';

import { ROOT_DIRECTORY } from './support';

// The linted text is not on disk, so it belongs to no TypeScript project.
const eslint = new ESLint({
  cwd: ROOT_DIRECTORY,
  overrideConfig: typescriptConfigs.disableTypeChecked,
});

async function lintAppCode(code: string) {
  const [result] = await eslint.lintText(code, { filePath: 'app/src/Example.tsx' });
  return result!.messages.map(({ message }) => message);
}

function buildImageCode(sourceAttribute: string) {
  return `import { Image } from 'expo-image';

    export const localPhotoUri = 'file:///photo.jpg';
    export const image = <Image source=${sourceAttribute} />;`;
}

describe('ESLint in app/', () => {
  it.each([
    ['fetch', 'void fetch("/devices");'],
    ['globalThis.fetch', 'void globalThis.fetch("/devices");'],
    ['expo/fetch', 'import { fetch as send } from "expo/fetch"; void send("/devices");'],
    ['WebSocket', 'export const socket = new WebSocket("/devices");'],
    ['a second XMLHttpRequest client', 'export const request = new XMLHttpRequest();'],
    ['a remote image URI', buildImageCode('{{ uri: "https://api.nearwell.example/photo" }}')],
    ['a remote image URL as a string', buildImageCode('"https://api.nearwell.example/photo"')],
    ['an image URI from the server', buildImageCode('{{ uri: device.wearerPhotoUrl }}')],
  ])('rejects %s', async (_description, code) => {
    expect(await lintAppCode(code)).toContainEqual(expect.stringContaining('pinned keys'));
  });

  it('accepts a local image URI', async () => {
    expect(await lintAppCode(buildImageCode('{{ uri: localPhotoUri }}'))).toEqual([]);
  });
});
