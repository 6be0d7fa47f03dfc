import { useState } from 'react';

import { Screen, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useIsHistoryLoaded } from '../../data/hooks/records';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { KindFilter } from './KindFilter';
import { Timeline } from './Timeline';

function History({ bike }) {
  const isLoaded = useIsHistoryLoaded();
  const [kind, setKind] = useState('all');

  const header = (
    <>
      <ScreenHeader title={t('history.title')} />
      <KindFilter value={kind} onChange={setKind} />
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
