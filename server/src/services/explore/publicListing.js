// These allow-lists decide what other riders see of a record.
const PUBLIC_BIKE_FIELDS = [
  'name',
  'type',
  'brand',
  'model',
  'year',
  'forkModel',
  'forkChartId',
  'forkSpringType',
  'forkTravelMm',
  'shockModel',
  'shockChartId',
  'shockSpringType',
  'shockStrokeMm',
  'frontTireWidthIn',
  'rearTireWidthIn',
  'tubeless',
];
const PUBLIC_SETUP_FIELDS = [
  'condition',
  'forkPsi',
  'forkSecondaryPsi',
  'forkSpringRate',
  'forkSagMm',
  'forkTokens',
  'forkRebound',
  'forkHsr',
  'forkLsc',
  'forkHsc',
  'forkCompressionOrigin',
  'shockPsi',
  'shockSpringRate',
  'shockSagMm',
  'shockTokens',
  'shockRebound',
  'shockHsr',
  'shockLsc',
  'shockHsc',
  'shockCompressionOrigin',
  'frontTirePsi',
  'rearTirePsi',
];

function pickFields(record, fields) {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}

/** Converts a row of `listVisibleListings` to the contract's Listing. */
export function buildPublicListing({
  bike,
  setup,
  ownerDisplayName,
  isOwn,
  photoIds,
}) {
  return {
    bikeId: bike.id,
    setupId: setup?.id ?? null,
    ownerDisplayName,
    isOwn,
    photoUrls: photoIds.map(photoId => `/explore/${bike.id}/photos/${photoId}`),
    bike: pickFields(bike, PUBLIC_BIKE_FIELDS),
    setup: setup && pickFields(setup, PUBLIC_SETUP_FIELDS),
  };
}
