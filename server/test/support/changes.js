import { randomUUID } from 'node:crypto';

export const EARLIER_TIME = '2026-05-01T09:00:00.000Z';
export const BASE_TIME = '2026-05-01T10:00:00.000Z';
const LATER_TIME = '2026-05-01T11:00:00.000Z';

function buildChange(type, fields) {
  return {
    type,
    record: {
      id: randomUUID(),
      createdAt: BASE_TIME,
      updatedAt: BASE_TIME,
      ...fields,
    },
  };
}

export function buildProfileChange(userId, fields) {
  return buildChange('profile', {
    id: userId,
    displayName: 'Test rider',
    riderWeightKg: 75,
    ...fields,
  });
}

export function buildBikeChange(fields) {
  return buildChange('bike', {
    name: 'Trail 1',
    type: 'mtb',
    forkTravelMm: 160,
    shockStrokeMm: 55,
    ...fields,
  });
}

export function buildSetupChange(bikeId, fields) {
  return buildChange('setup', {
    bikeId,
    name: 'Home trails',
    source: 'manual',
    forkPsi: 86,
    ...fields,
  });
}

/** Returns a later version of `change` with `fields` replaced. */
export function buildEdit({ type, record }, fields) {
  return { type, record: { ...record, updatedAt: LATER_TIME, ...fields } };
}

export function buildDeletion({ type, record }, deletedAt = LATER_TIME) {
  return { type, record: { id: record.id, updatedAt: deletedAt, deletedAt } };
}

/** Returns one change of every type that a push can write, keyed by type, parents first. */
export function buildChangesByType(userId) {
  const bike = buildBikeChange();
  const bikeId = bike.record.id;
  const setup = buildSetupChange(bikeId);
  return {
    profile: buildProfileChange(userId),
    bike,
    setup,
    feedback: buildChange('feedback', {
      bikeId,
      setupId: setup.record.id,
      frontRating: 4,
      rearRating: 2,
    }),
    maintenanceTask: buildChange('maintenanceTask', {
      bikeId,
      type: 'Chain',
      intervalDays: 30,
      lastDoneAt: BASE_TIME,
    }),
    ride: buildChange('ride', {
      bikeId,
      startDate: BASE_TIME,
      movingTimeS: 3600,
      distanceM: 15_000,
    }),
    historyEntry: buildChange('historyEntry', { bikeId, kind: 'setup' }),
  };
}
