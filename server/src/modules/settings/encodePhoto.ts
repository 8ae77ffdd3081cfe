import sharp from 'sharp';

import { HttpError } from '../../errors';

const PHOTO_SIZE_PX = 512;
const PHOTO_MAX_PIXEL_COUNT = 50_000_000;
/** Raster formats only: the cost of rendering an SVG is not bounded by its size. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

/** Returns `upload` as an upright, square JPEG. sharp writes no metadata, so EXIF GPS is dropped. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    // This reads the header only, so an oversized image is refused before it is decoded.
    const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (!PHOTO_FORMATS.includes(format)) throw createInvalidPhotoError();
    if (width * height > PHOTO_MAX_PIXEL_COUNT) {
      throw new HttpError(
        'payload_too_large',
        `photo must have at most ${PHOTO_MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`,
      );
    }

    // Some phone cameras write JPEGs that decode with warnings, which sharp rejects by default.
    return await sharp(upload, { failOn: 'error' })
      .autoOrient()
      .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'cover' })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof HttpError ? error : createInvalidPhotoError();
  }
}

function createInvalidPhotoError(): HttpError {
  return new HttpError(
    'invalid_photo',
    `photo must be a complete image in one of the formats ${PHOTO_FORMATS.join(', ')}`,
  );
}
