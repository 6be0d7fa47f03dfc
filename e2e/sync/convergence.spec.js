import { test } from '@playwright/test';
import fc from 'fast-check';
import range from 'lodash/range';

import { DAY_MS } from '../../test/records';
import { assertInvariants } from './invariants';
import { startSimulation } from './simulation';
import { runStep, stepArbitrary } from './steps';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 50);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
// Each seed is one test, so that workers share the runs.
const RUNS_PER_SEED = 25;

const clockOffsetArbitrary = fc.constantFrom(0, DAY_MS, -DAY_MS);

const convergenceProperty = fc.asyncProperty(
  fc.array(clockOffsetArbitrary, { minLength: 3, maxLength: 3 }),
  fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
  async (clockOffsetsMs, steps) => {
    const simulation = await startSimulation(clockOffsetsMs);
    try {
      await simulation.seedRecords();
      for (const step of steps) {
        await runStep(simulation, step);
      }
      await simulation.convergeDevices();
      await assertInvariants(simulation);

      // No response is delivered after this restart, so it checks what is stored.
      await Promise.all(simulation.devices.map(device => device.restart()));
      await assertInvariants(simulation);
    } finally {
      await simulation.stop();
    }
  },
);

range(0, RUN_COUNT, RUNS_PER_SEED).forEach((firstRunIndex, seedIndex) => {
  const seed = FIRST_SEED + seedIndex;
  const numRuns = Math.min(RUNS_PER_SEED, RUN_COUNT - firstRunIndex);

  test(`three devices converge under faults without losing an edit, seed ${seed}`, () =>
    fc.assert(convergenceProperty, { seed, numRuns, unbiased: true }));
});
