import sharp from 'sharp';

import type { PairedDevice } from '../../support/factories';

export function buildImage(width = 64, height = 64, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function uploadPhoto({ owner, device }: PairedDevice, content: Buffer) {
  return owner.client.put(`/devices/${device.id}/photo`).attach('photo', content, 'photo.jpg');
}
