const HEADER_PREFIXES = ['X-RateLimit', 'X-ReadRateLimit'];
const SHORT_WINDOW = { headerIndex: 0, durationMs: 15 * 60_000 };
const DAILY_WINDOW = { headerIndex: 1, durationMs: 24 * 3_600_000 };
// The remainder covers the requests that other workers have in flight.
const MAX_USAGE_FRACTION = 0.9;

function isWindowExhausted(headers, { headerIndex }) {
  const readCount = name => Number(headers.get(name)?.split(',')[headerIndex]);
  return HEADER_PREFIXES.some(
    prefix =>
      readCount(`${prefix}-Usage`) >=
      readCount(`${prefix}-Limit`) * MAX_USAGE_FRACTION,
  );
}

/** Strava's windows reset on each quarter hour and at midnight UTC. */
function calculateWindowEnd({ durationMs }, nowMs) {
  return new Date((Math.floor(nowMs / durationMs) + 1) * durationMs);
}

/** Returns when the next read may be sent after this response, or null if it need not wait. */
export function calculateResumeTime({ status, headers }, nowMs) {
  if (isWindowExhausted(headers, DAILY_WINDOW)) {
    return calculateWindowEnd(DAILY_WINDOW, nowMs);
  }
  const retryAfterS = Number(headers.get('Retry-After'));
  if (status === 429 && retryAfterS > 0) {
    return new Date(nowMs + retryAfterS * 1000);
  }
  if (status === 429 || isWindowExhausted(headers, SHORT_WINDOW)) {
    return calculateWindowEnd(SHORT_WINDOW, nowMs);
  }
  return null;
}
