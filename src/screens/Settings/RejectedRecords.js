import { useState } from 'react';

import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { TextButton } from '../../components/TextButton';
import { useDataState, useRecord } from '../../data/hooks/records';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { describeRecord } from '../../i18n/formatSync';

const PAGE_SIZE = 5;

function RejectedRecord({ entry }) {
  const bike = useRecord('bike', entry.record.bikeId);
  return (
    <RejectedRecordNotice
      recordId={entry.record.id}
      title={joinDetails(describeRecord(entry), bike?.name)}
    />
  );
}

export function RejectedRecords() {
  const unsyncedEntries = useDataState(state => state.unsyncedEntries);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const entries = unsyncedEntries.filter(({ status }) => status === 'rejected');
  const hiddenCount = entries.length - visibleCount;

  return (
    <>
      {entries.slice(0, visibleCount).map(entry => (
        <RejectedRecord key={entry.record.id} entry={entry} />
      ))}
      {hiddenCount > 0 ? (
        <TextButton
          label={t('sync.rejected.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
