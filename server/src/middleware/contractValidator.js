import OpenApiValidator from 'express-openapi-validator';

import { CONTRACT_PATH } from '../contract.js';
import {
  handleUploadError,
  rejectOversizedUpload,
  UPLOAD_LIMITS,
} from './photoUpload.js';

/**
 * Enforces openapi.yaml, including which routes need a session. It reads an
 * upload into `request.files` only after the session check.
 */
export function createContractValidator({ validateResponses }) {
  const validators = OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    $refParser: { mode: 'dereference' },
    fileUploader: { limits: UPLOAD_LIMITS },
    validateResponses,
    validateSecurity: {
      handlers: { sessionToken: request => request.session !== null },
    },
  });
  return [rejectOversizedUpload, ...validators, handleUploadError];
}
