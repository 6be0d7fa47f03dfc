import OpenApiValidator from 'express-openapi-validator';

import { CONTRACT_PATH } from '../contract.js';

/** Enforces openapi.yaml, including which routes need a session. */
export function createContractValidator({ validateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: CONTRACT_PATH,
    $refParser: { mode: 'dereference' },
    fileUploader: false,
    validateResponses,
    validateSecurity: {
      handlers: { sessionToken: request => request.session !== null },
    },
  });
}
