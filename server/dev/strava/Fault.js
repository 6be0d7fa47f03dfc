import { STATUS_CODES } from 'node:http';

/** An error that the stand-in reports in Strava's shape. */
export class Fault extends Error {
  constructor(status, resource, field, code) {
    super(STATUS_CODES[status]);
    this.status = status;
    this.errors = [{ resource, field, code }];
  }
}

export function handleFault(error, request, response, next) {
  if (!(error instanceof Fault)) {
    next(error);
    return;
  }
  const { status, message, errors } = error;
  response.status(status).json({ message, errors });
}
