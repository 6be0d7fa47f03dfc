import { FlatList } from 'react-native';

import { useScrollProps } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useTimeline } from '../../data/hooks/timeline';
import { isFirstOfPeriod } from '../../domain/timeline';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineRow } from './TimelineRow';

// In screen heights. The default of 21 would mount several pages as soon as the list opens.
const WINDOW_SIZE = 7;

export function Timeline({ bike, kind }) {
  const scrollProps = useScrollProps();
  const { rows, loadNextPage } = useTimeline(bike.id, kind);

  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={row => row.record.id}
      renderItem={({ item, index }) => (
        <TimelineRow
          {...item}
          bike={bike}
          isFirstOfDay={isFirstOfPeriod(rows, index, 'day')}
          isFirstOfMonth={isFirstOfPeriod(rows, index, 'month')}
        />
      )}
      windowSize={WINDOW_SIZE}
      onEndReached={loadNextPage}
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={SyncBanner}
      ListEmptyComponent={<EmptyTimeline bike={bike} kind={kind} />}
    />
  );
}
