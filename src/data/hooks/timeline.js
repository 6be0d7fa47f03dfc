import { useMemo, useState } from 'react';

import { findPreviousSetupId } from '../../domain/setupUndo';
import { listTimelineRows } from '../../domain/timeline';
import { useRecord, useRecords } from './records';

const PAGE_SIZE = 30;

/** Returns `{rows, loadNextPage}` for a bike's timeline, as `listTimelineRows` builds it. */
export function useTimeline(bikeId, kind) {
  const entries = useRecords('historyEntry', bikeId);
  const rides = useRecords('ride');
  const bikes = useRecords('bike');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rows = useMemo(
    () => listTimelineRows({ entries, rides, bikes }, { bikeId, kind, limit }),
    [entries, rides, bikes, bikeId, kind, limit],
  );

  return { rows, loadNextPage: () => setLimit(rows.length + PAGE_SIZE) };
}

/** Returns the setup that undoing the switch `entry` activates, or null when it cannot be undone. */
export function usePreviousSetup(bike, entry) {
  const entries = useRecords('historyEntry', bike.id);
  return useRecord('setup', findPreviousSetupId(entry, entries, bike));
}
