import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import YAML from 'yaml';

import { upsertUser } from '../../src/repositories/users.js';
import { setSharing } from '../../src/services/explore/sharing.js';
import { pushSeedRecords } from './pushSeedRecords.js';

const PUBLIC_BIKES_URL = new URL('publicBikes.yaml', import.meta.url);

async function seedPublicBike(context, { displayName, bike, setup }) {
  const login = displayName.toLowerCase().replaceAll(' ', '-');
  const userId = await upsertUser(context.pool, {
    provider: 'apple',
    subject: `dev:${login}`,
  });
  const bikeId = randomUUID();
  const setupId = randomUUID();
  await pushSeedRecords(context, userId, {
    profile: [
      {
        id: userId,
        displayName,
        riderWeightKg: 75,
        hasAcceptedCommunityRules: true,
      },
    ],
    bike: [{ id: bikeId, activeSetupId: setupId, ...bike }],
    setup: [
      { id: setupId, bikeId, name: 'Home trails', source: 'manual', ...setup },
    ],
  });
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
