import { buildGarage, buildRecord, getTimestampDaysAgo } from './records';

/** Like `buildGarage`, with shock air changed to 185 psi `dayCount` days ago. From 3 days, feedback is due. */
export function buildChangedGarage({ dayCount = 4, ...overrides } = {}) {
  const garage = buildGarage({
    ...overrides,
    setup: { createdAt: getTimestampDaysAgo(30), ...overrides.setup },
  });
  const [setup] = garage.setup;
  const historyEntry = buildRecord('historyEntry', {
    bikeId: setup.bikeId,
    kind: 'setup',
    refId: setup.id,
    summary: setup.name,
    createdAt: getTimestampDaysAgo(dayCount),
    changes: [{ field: 'shockPsi', oldValue: 180, newValue: 185 }],
  });
  return { ...garage, historyEntry: [historyEntry] };
}
