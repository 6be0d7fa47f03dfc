import { createStore } from 'zustand/vanilla';

import { ConnectionError } from '../../api/errors';
import { createSyncScheduler } from './syncScheduler';

let exchangeChanges;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers();
  exchangeChanges = jest.fn().mockRejectedValue(new ConnectionError('Offline'));
  scheduler = createSyncScheduler({
    exchangeChanges,
    stateStore: createStore(() => ({})),
  });
});

afterEach(() => jest.useRealTimers());

async function measureRetryDelaysMs(retryCount) {
  const delaysMs = [];
  while (delaysMs.length < retryCount) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startMs);
  }
  return delaysMs;
}

it.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [3, 4000, 8000],
  [7, 60_000, 120_000],
  [30, 60_000, 120_000],
])('delays retry %i by %i to %i ms', async (retryCount, minMs, maxMs) => {
  await scheduler.requestSync();

  const delayMs = (await measureRetryDelaysMs(retryCount)).at(-1);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});

it('adds jitter to the longest delay', async () => {
  await scheduler.requestSync();

  const delaysMs = (await measureRetryDelaysMs(12)).slice(-5);

  expect(new Set(delaysMs).size).toBeGreaterThan(1);
});

it('cancels the retry after a success', async () => {
  await scheduler.requestSync();
  exchangeChanges.mockResolvedValue();

  await scheduler.requestSync();

  expect(jest.getTimerCount()).toBe(0);
});

it('returns to the first delay after a success', async () => {
  await scheduler.requestSync();
  await measureRetryDelaysMs(5);
  exchangeChanges.mockResolvedValueOnce();
  await scheduler.requestSync();

  await scheduler.requestSync();

  const [delayMs] = await measureRetryDelaysMs(1);
  expect(delayMs).toBeLessThanOrEqual(2000);
});

it('cancels the retry when it is stopped', async () => {
  await scheduler.requestSync();

  await scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it('serves the requests made during a run with one run after it', async () => {
  const startTimesMs = [];
  jest.setSystemTime(0);
  exchangeChanges.mockImplementation(() => {
    startTimesMs.push(Date.now());
    return new Promise(resolve => setTimeout(resolve, 100));
  });
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(50);

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 100]);
});
