import countBy from 'lodash/countBy';

/**
 * Counts unsynced entries and photos by type. A history entry counts only when
 * its subject is already synced, because the rider made them as one change.
 */
export function countUnsyncedChanges(unsyncedEntries, photoCount) {
  const unsyncedIds = new Set(unsyncedEntries.map(({ record }) => record.id));
  const countsByType = countBy(
    unsyncedEntries.filter(({ record }) => !unsyncedIds.has(record.refId)),
    'type',
  );
  return photoCount > 0 ? { ...countsByType, photo: photoCount } : countsByType;
}
