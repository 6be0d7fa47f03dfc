import { calculateResumeTime } from './rateLimit.js';
import { StravaError } from './StravaError.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the first `{resource, field, code}` of an error body. A proxy's error page has none. */
async function readFault(response) {
  const body = await response.json().catch(() => null);
  return body?.errors?.[0];
}

function classifyFailure(status, fault) {
  if (status === 429) {
    return 'rateLimited';
  }
  // grantRevoked and notFound delete rides, so a status code alone is not enough.
  if (status >= 500 || !fault) {
    return 'unavailable';
  }
  if (fault.resource === 'RefreshToken' && fault.code === 'invalid') {
    return 'grantRevoked';
  }
  if (status === 401) {
    return fault.code === 'missing' ? 'missingScope' : 'invalidAccessToken';
  }
  if (status === 403) {
    return 'forbidden';
  }
  return status === 404 ? 'notFound' : 'unavailable';
}

/**
 * Sends one request and returns `{response, resumesAt}` for a 2xx status.
 * @throws {StravaError} For any other status, a network error or a timeout.
 */
export async function sendRequest(url, options) {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(cause => {
    throw new StravaError(
      'unavailable',
      `The request to Strava failed: ${cause.message}`,
      { cause },
    );
  });
  const resumesAt = calculateResumeTime(response, Date.now());
  if (response.ok) {
    return { response, resumesAt };
  }
  const fault = await readFault(response);
  throw new StravaError(
    classifyFailure(response.status, fault),
    `Strava answered with status ${response.status} and fault ${JSON.stringify(fault)}.`,
    { resumesAt },
  );
}
