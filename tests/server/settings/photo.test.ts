import { PHOTO_MAX_BYTES } from '@nearwell/shared';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { buildImage, uploadPhoto } from './support';
import { createPairedDevice } from '../../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const JPEG = await buildImage(800, 600).jpeg().toBuffer();

/** Uploads `content`, and returns the image that the server then serves. */
async function storePhoto(content: Buffer) {
  const paired = await createPairedDevice(server);
  const { body: device } = await uploadPhoto(paired, content).expect(200);
  const response = await paired.owner.client
    .get(device.wearerPhotoUrl)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body);
}

describe("the wearer's photo", () => {
  it.each(['jpeg', 'png', 'webp', 'gif'] as const)(
    'is converted from %s to a 512 px JPEG',
    async (format) => {
      const photo = await storePhoto(await buildImage(800, 600).toFormat(format).toBuffer());

      expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    },
  );

  it('loses its EXIF metadata', async () => {
    const upload = buildImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 23/1 0/1' },
    });

    const photo = await storePhoto(await upload.jpeg().toBuffer());

    expect((await photo.metadata()).exif).toBeUndefined();
  });

  it('is rotated by its EXIF orientation', async () => {
    // The bottom half is white, and orientation 3 means that the image is upside down.
    const upload = buildImage(64, 32, 'black')
      .extend({ bottom: 32, background: 'white' })
      .withMetadata({ orientation: 3 });

    const photo = await storePhoto(await upload.jpeg().toBuffer());

    const [topLeftRed] = await photo.raw().toBuffer();
    expect(topLeftRed).toBeGreaterThan(240);
  });

  it('gets a new URL with each upload', async () => {
    const paired = await createPairedDevice(server);
    const first = await uploadPhoto(paired, JPEG).expect(200);

    const second = await uploadPhoto(paired, JPEG).expect(200);

    expect(second.body.wearerPhotoUrl).not.toBe(first.body.wearerPhotoUrl);
  });

  it('can be deleted', async () => {
    const paired = await createPairedDevice(server);
    const { body: device } = await uploadPhoto(paired, JPEG).expect(200);

    const response = await paired.owner.client.delete(`/devices/${device.id}/photo`).expect(200);

    expect(response.body.wearerPhotoUrl).toBeNull();
    await paired.owner.client.get(device.wearerPhotoUrl).expect(404);
  });

  it.each([
    { title: 'text', content: Buffer.from('not an image') },
    { title: 'an empty file', content: Buffer.alloc(0) },
    { title: 'a truncated JPEG', content: JPEG.subarray(0, JPEG.length / 2) },
    {
      title: 'an SVG',
      content: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    },
  ])('cannot be $title', async ({ content }) => {
    const response = await uploadPhoto(await createPairedDevice(server), content).expect(400);

    expect(response.body.error.code).toBe('invalid_photo');
  });

  it.each([
    { contentType: 'application/json', body: '{}' },
    { contentType: 'multipart/form-data', body: 'no boundary' },
    { contentType: 'multipart/form-data; boundary=b', body: '--b\r\nunfinished' },
  ])('cannot be $body as $contentType', async ({ contentType, body }) => {
    const { owner, device } = await createPairedDevice(server);

    const response = await owner.client
      .put(`/devices/${device.id}/photo`)
      .type(contentType)
      .send(body)
      .expect(400);

    expect(response.body.error.code).toBe('invalid_photo');
  });

  it.each([
    { byteCount: PHOTO_MAX_BYTES, status: 200 },
    { byteCount: PHOTO_MAX_BYTES + 1, status: 413 },
  ])('is answered with $status at $byteCount bytes', async ({ byteCount, status }) => {
    const paddedJpeg = Buffer.concat([JPEG], byteCount);

    await uploadPhoto(await createPairedDevice(server), paddedJpeg).expect(status);
  });

  it('cannot have more than 50 megapixels', async () => {
    const upload = await buildImage(10_000, 5001).jpeg().toBuffer();

    const response = await uploadPhoto(await createPairedDevice(server), upload).expect(413);

    expect(response.body.error.message).toContain('at most 50000000 pixels');
  });
});
