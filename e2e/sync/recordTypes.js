const DATE = '2026-05-01T10:00:00.000Z';

/**
 * The types that a device pushes: the required fields of a new record, and the
 * fields that an edit sets from a number that is unique in its run.
 */
export const RECORD_TYPES = {
  profile: {
    requiredFields: { riderWeightKg: 75 },
    getEditedFields: number => ({ displayName: `Rider ${number}` }),
  },
  bike: {
    requiredFields: { type: 'mtb', forkTravelMm: 160 },
    getEditedFields: number => ({ name: `Bike ${number}` }),
  },
  setup: {
    hasBike: true,
    requiredFields: { source: 'manual' },
    getEditedFields: number => ({ name: `Setup ${number}` }),
  },
  feedback: {
    hasBike: true,
    requiredFields: {
      setupId: '00000000-0000-4000-8000-000000000000',
      frontRating: 3,
      rearRating: 3,
    },
    getEditedFields: number => ({ bracketValue: number }),
  },
  maintenanceTask: {
    hasBike: true,
    requiredFields: { type: 'Check bolts', lastDoneAt: DATE },
    getEditedFields: number => ({ initialUsage: number }),
  },
  ride: {
    hasBike: true,
    requiredFields: { startDate: DATE, movingTimeS: 3600 },
    getEditedFields: number => ({ distanceM: number }),
  },
  historyEntry: {
    hasBike: true,
    requiredFields: { kind: 'setup' },
    getEditedFields: number => ({ summary: `Entry ${number}` }),
  },
};
