/** The options of `expect.poll` for a background job. */
export const POLL_OPTIONS = { timeout: 20_000, interval: 25 };
