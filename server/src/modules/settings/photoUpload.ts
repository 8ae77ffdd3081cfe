import { promisify } from 'node:util';

import { PHOTO_MAX_BYTES } from '@nearwell/shared';
import type { Request, Response } from 'express';
import multer from 'multer';

import { HttpError } from '../../errors';

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 0 },
  }).single('photo'),
);

/** Returns the content of the multipart field "photo". */
export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError('payload_too_large', `photo must be at most ${PHOTO_MAX_BYTES} bytes`);
    }
    throw createMalformedUploadError();
  }
  if (!request.file) throw createMalformedUploadError();
  return request.file.buffer;
}

function createMalformedUploadError(): HttpError {
  return new HttpError(
    'invalid_photo',
    'body must be multipart/form-data with one file in the field "photo" and no other field',
  );
}
