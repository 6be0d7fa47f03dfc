import { useMemo, useState } from 'react';

import { listTimelineRows } from '../../domain/timeline';
import { useRecords } from './records';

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
