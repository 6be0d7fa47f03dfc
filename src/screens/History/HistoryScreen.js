import { useState } from 'react';

import { ChipFilter } from '../../components/ChipFilter';
import { Screen, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useIsHistoryLoaded } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { Timeline } from './Timeline';

const KINDS = ['all', ...getFieldConstraints('historyEntry', 'kind').options];

function History({ bike }) {
  const isLoaded = useIsHistoryLoaded();
  const [kind, setKind] = useState('all');

  const header = (
    <>
      <ScreenHeader title={t('history.title')} />
      <ChipFilter
        label={t('history.filter')}
        options={KINDS.map(value => ({
          value,
          label: t(`history.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );

  if (!isLoaded) {
    return (
      <Screen header={header}>
        <Skeleton heights={[68, 130, 68, 68]} />
      </Screen>
    );
  }

  return (
    <ScreenFrame header={header}>
      <Timeline key={kind} bike={bike} kind={kind} />
    </ScreenFrame>
  );
}

export const HistoryScreen = withBike(History);
