/**
 * A failed call to Strava. It has no `status` property, so Strava's 401 can
 * never be reported as the API's own.
 */
export class StravaError extends Error {
  /**
   * @param {'rateLimited' | 'invalidAccessToken' | 'missingScope' | 'grantRevoked' | 'notFound' | 'forbidden' | 'unavailable'} reason
   * @param {string} message
   * @param {{resumesAt?: Date, cause?: Error}} [options] `resumesAt` is when the rate limit allows the next read.
   */
  constructor(reason, message, { resumesAt, cause } = {}) {
    super(message, { cause });
    this.name = 'StravaError';
    this.reason = reason;
    this.resumesAt = resumesAt;
  }
}
