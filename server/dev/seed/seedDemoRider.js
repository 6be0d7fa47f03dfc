import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import YAML from 'yaml';

import { listRecordsByIds } from '../../src/repositories/records.js';
import { upsertUser } from '../../src/repositories/users.js';
import { pushSeedRecords } from './pushSeedRecords.js';

const DEMO_RIDER_URL = new URL('demoRider.yaml', import.meta.url);
const DAY_MS = 86_400_000;
const SETUP_AGE_DAYS = 75;

function getTimestampDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function buildRide(bikeId, age) {
  const durationMinutes = 75 + ((age * 37) % 80);
  return {
    bikeId,
    startDate: getTimestampDaysAgo(age),
    movingTimeS: durationMinutes * 60,
    distanceM: durationMinutes * 190,
  };
}

function buildBikeRecords({ bike, setups, tasks, rideAges, edits = [] }) {
  const bikeId = randomUUID();
  const setupRecords = setups.map((setup, index) => ({
    ...setup,
    id: randomUUID(),
    bikeId,
    createdAt: getTimestampDaysAgo(SETUP_AGE_DAYS + index),
  }));
  const [activeSetup] = setupRecords;
  const buildSetupEntry = (setup, fields) => ({
    bikeId,
    kind: 'setup',
    refId: setup.id,
    summary: setup.name,
    ...fields,
  });

  return {
    bike: [{ ...bike, id: bikeId, activeSetupId: activeSetup.id }],
    setup: setupRecords,
    ride: rideAges.map(age => buildRide(bikeId, age)),
    maintenanceTask: tasks.map(({ age, ...task }) => ({
      ...task,
      bikeId,
      manualArticleId: task.type,
      lastDoneAt: getTimestampDaysAgo(age),
    })),
    historyEntry: [
      ...setupRecords.map(setup =>
        buildSetupEntry(setup, {
          event: 'created',
          setupSource: setup.source,
          createdAt: setup.createdAt,
        }),
      ),
      ...edits.map(({ age, changes }) =>
        buildSetupEntry(activeSetup, {
          changes,
          createdAt: getTimestampDaysAgo(age),
        }),
      ),
      ...tasks.map(({ age, type }) => ({
        bikeId,
        kind: 'maintenance',
        event: 'done',
        summary: type,
        createdAt: getTimestampDaysAgo(age),
      })),
    ],
  };
}

/** Gives the login `demo` the garage of demoRider.yaml, unless it has a profile. */
export async function seedDemoRider(context) {
  const userId = await upsertUser(context.pool, {
    provider: 'apple',
    subject: 'dev:demo',
  });
  const [storedProfile] = await listRecordsByIds(context.pool, [userId]);
  if (storedProfile) {
    return;
  }
  const { profile, garage } = YAML.parse(
    await readFile(DEMO_RIDER_URL, 'utf8'),
    { merge: true },
  );
  await pushSeedRecords(context, userId, {
    profile: [{ ...profile, id: userId }],
  });
  for (const garageEntry of garage) {
    await pushSeedRecords(context, userId, buildBikeRecords(garageEntry));
  }
}
