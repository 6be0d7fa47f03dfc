// Past 2^53 and odd, so a client that reads the numeric id gets a wrong one.
let lastActivityId = BigInt(Date.now()) * 10_000n + 1n;

export function buildIdFields(key, textId) {
  return { [key]: Number(textId), [`${key}_str`]: textId };
}

/** Builds an activity with Strava's field names: by default a one-hour ride that starts now. */
export function buildActivity(fields = {}) {
  lastActivityId += 2n;
  return {
    ...buildIdFields('id', fields.id_str ?? String(lastActivityId)),
    name: 'Trail ride',
    sport_type: 'MountainBikeRide',
    start_date: new Date().toISOString(),
    moving_time: 3600,
    distance: 15_000,
    gear_id: null,
    trainer: false,
    manual: false,
    private: false,
    ...fields,
  };
}
