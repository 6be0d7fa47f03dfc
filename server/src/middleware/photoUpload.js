import OpenApiValidator from 'express-openapi-validator';

import { HttpError } from '../HttpError.js';

const MAX_PHOTO_BYTES = 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 4096;

const { InternalServerError, RequestEntityTooLarge } = OpenApiValidator.error;

/** multer's limits. A photo upload is the API's only multipart request. */
export const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 4,
  fieldSize: 256,
};

function createTooLargeError() {
  return new HttpError(
    413,
    'PHOTO_TOO_LARGE',
    `An upload holds one photo of at most ${MAX_PHOTO_BYTES} bytes.`,
  );
}

/** Refuses by Content-Length, because multer answers only after draining the body. */
export function rejectOversizedUpload(request, response, next) {
  const maxBodyBytes = MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES;
  if (
    request.is('multipart') &&
    Number(request.get('content-length')) > maxBodyBytes
  ) {
    throw createTooLargeError();
  }
  next();
}

function convertUploadError(error) {
  if (error instanceof RequestEntityTooLarge) {
    return createTooLargeError();
  }
  // The contract validator reports a malformed multipart body with status 500.
  if (error instanceof InternalServerError) {
    return new HttpError(
      400,
      'INVALID_REQUEST',
      `The multipart body is malformed: ${error.message}`,
    );
  }
  return error;
}

export function handleUploadError(error, request, response, next) {
  next(request.is('multipart') ? convertUploadError(error) : error);
}
