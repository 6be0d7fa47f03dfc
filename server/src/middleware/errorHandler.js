import { HttpError } from '../HttpError.js';

const CLIENT_ERROR_CODES = {
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.status === 401) {
    return new HttpError(
      401,
      'UNAUTHORIZED',
      'The session token is missing, expired or revoked.',
    );
  }
  if (error.status === 413) {
    return new HttpError(
      413,
      'BODY_TOO_LARGE',
      `The request body exceeds ${error.limit} bytes.`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const code = CLIENT_ERROR_CODES[error.status] ?? 'INVALID_REQUEST';
    const details = error.errors?.map(({ path, message }) => ({
      path,
      message,
    }));
    return new HttpError(error.status, code, error.message, { details });
  }
  return new HttpError(
    500,
    'INTERNAL_ERROR',
    'The server failed to handle the request.',
    { cause: error },
  );
}

export function rejectUnknownRoute(request) {
  throw new HttpError(
    404,
    'NOT_FOUND',
    `No route matches ${request.method} ${request.path}.`,
  );
}

/** Renders any error in the API's error shape. */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details, cause } = convertToHttpError(error);
  // Only the stack is logged: a database error's other properties quote row values.
  response.locals.failure = { code, stack: cause?.stack };
  response.status(status).json({ error: { code, message, details } });
}
