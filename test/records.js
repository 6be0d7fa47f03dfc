import { randomUUID } from 'node:crypto';

import { getRecordDefaults } from '../src/domain/recordSchemas';

export const DAY_MS = 86_400_000;

export function getTimestampDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildRecord(type, fields) {
  const createdAt = fields.createdAt ?? getTimestampDaysAgo(1);
  return {
    ...getRecordDefaults(type),
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** A 75 kg trail rider with 5 kg of gear, in psi, mm and kg. */
export function buildProfile(fields) {
  return buildRecord('profile', {
    displayName: 'Test rider',
    riderWeightKg: 75,
    ...fields,
  });
}

/** A bike with a linked 160 mm Fox 36 and Float X, on 2.4-inch tubeless tires. */
export function buildBike(fields) {
  return buildRecord('bike', {
    name: 'Trail 1',
    type: 'mtb',
    brand: 'Santa Cruz',
    model: 'Hightower',
    year: 2023,
    forkModel: 'Fox 36 FLOAT GRIP2',
    forkChartId: 'fox-36-float-grip2-2021',
    forkTravelMm: 160,
    shockModel: 'Fox FLOAT X',
    shockChartId: 'fox-float-x-2022',
    shockStrokeMm: 55,
    ...fields,
  });
}

export function buildSetup(fields) {
  return buildRecord('setup', {
    name: 'Home trails',
    source: 'manual',
    forkPsi: 86,
    forkSagMm: 28,
    forkTokens: 1,
    forkRebound: 6,
    forkHsr: 5,
    forkLsc: 10,
    forkHsc: 5,
    forkCompressionOrigin: 'closed',
    shockPsi: 185,
    shockSagMm: 15,
    shockTokens: 1,
    shockRebound: 6,
    shockLsc: 7,
    shockCompressionOrigin: 'closed',
    frontTirePsi: 22,
    rearTirePsi: 24,
    ...fields,
  });
}

/** Overrides for `buildGarage`. */
export const HARDTAIL = {
  bike: {
    shockSpringType: 'none',
    shockModel: '',
    shockChartId: null,
    shockStrokeMm: null,
    forkTravelMm: 130,
  },
  setup: {
    forkSagMm: 23,
    shockPsi: null,
    shockSagMm: null,
    shockTokens: null,
    shockRebound: null,
    shockLsc: null,
  },
};
export const COIL_SHOCK = {
  bike: { shockSpringType: 'coil', shockModel: 'Fox DHX2', shockChartId: null },
  setup: { shockPsi: null, shockTokens: null, shockSpringRate: 500 },
};

/**
 * Returns a rider's records by type: a profile, and one bike with an active
 * setup. `setup: null` leaves the bike without one. Spread the result to add
 * other types: `{...garage, ride: [ride]}`.
 */
export function buildGarage({ profile, bike, setup } = {}) {
  const bikeId = bike?.id ?? randomUUID();
  const setups = setup === null ? [] : [buildSetup({ bikeId, ...setup })];
  return {
    profile: [buildProfile(profile)],
    bike: [
      buildBike({ id: bikeId, activeSetupId: setups[0]?.id ?? null, ...bike }),
    ],
    setup: setups,
  };
}

/** Converts records by type to sync changes for one user. */
export function listChanges(recordsByType, userId) {
  return Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map(record => ({
      type,
      record: type === 'profile' ? { ...record, id: userId } : record,
    })),
  );
}
