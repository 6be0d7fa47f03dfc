import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import YAML from 'yaml';

import { upsertUser } from '../../src/repositories/users.js';
import { setSharing } from '../../src/services/explore/sharing.js';
import { pushChanges } from '../../src/services/sync/pushChanges.js';

const PUBLIC_BIKES_URL = new URL('publicBikes.yaml', import.meta.url);

function buildChanges({ userId, bikeId }, { displayName, bike, setup }) {
  const setupId = randomUUID();
  const recordsByType = {
    profile: {
      id: userId,
      displayName,
      riderWeightKg: 75,
      hasAcceptedCommunityRules: true,
    },
    bike: { id: bikeId, activeSetupId: setupId, ...bike },
    setup: {
      id: setupId,
      bikeId,
      name: 'Home trails',
      source: 'manual',
      ...setup,
    },
  };
  return Object.entries(recordsByType).map(([type, record]) => ({
    type,
    record: { ...record, updatedAt: new Date().toISOString() },
  }));
}

async function seedPublicBike(context, publicBike) {
  const login = publicBike.displayName.toLowerCase().replaceAll(' ', '-');
  const userId = await upsertUser(context.pool, {
    provider: 'apple',
    subject: `dev:${login}`,
  });
  const bikeId = randomUUID();
  const results = await pushChanges(
    context,
    userId,
    buildChanges({ userId, bikeId }, publicBike),
  );
  const rejection = results.find(result => result.error);
  if (rejection) {
    throw new Error(
      `publicBikes.yaml, ${publicBike.displayName}: ${rejection.error.message}`,
    );
  }
  await setSharing(context, userId, { bikeId, isPublic: true });
}

/** Shares the bikes of publicBikes.yaml, unless a listing exists. */
export async function seedPublicBikes(context) {
  const { rowCount } = await context.pool.query('SELECT FROM listings LIMIT 1');
  if (rowCount > 0) {
    return;
  }
  const publicBikes = YAML.parse(await readFile(PUBLIC_BIKES_URL, 'utf8'));
  // Explore shows the newest listing first.
  for (const publicBike of publicBikes.reverse()) {
    await seedPublicBike(context, publicBike);
  }
}
