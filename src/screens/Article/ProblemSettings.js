import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSession } from '../../data/AppProvider';
import { useLastOpenedBike, useRecord } from '../../data/hooks/records';
import { listRelatedFields } from '../../domain/articles';
import { t } from '../../i18n';
import { AffectedSettings } from './AffectedSettings';
import { CurrentSettings } from './CurrentSettings';

function GuestSettings({ article }) {
  const navigation = useNavigation();

  return (
    <AffectedSettings
      article={article}
      message={t('knowHow.settings.guest')}
      actionLabel={t('signIn.action')}
      onAction={() => navigation.popTo('SignIn')}
    />
  );
}

function RiderSettings({ article, initialBikeId }) {
  const navigation = useNavigation();
  const [bikeId, setBikeId] = useState(initialBikeId);
  const lastOpenedBike = useLastOpenedBike();
  const bike = useRecord('bike', bikeId) ?? lastOpenedBike;

  return bike ? (
    <CurrentSettings article={article} bike={bike} onChangeBike={setBikeId} />
  ) : (
    <AffectedSettings
      article={article}
      message={t('knowHow.settings.noBike')}
      actionLabel={t('garage.empty.action')}
      onAction={() => navigation.navigate('BikeForm')}
    />
  );
}

/** A problem guide's affected settings, with the rider's values where there are any. */
export function ProblemSettings({ article, initialBikeId }) {
  // A guest has no data store, so the rider's hooks must not run.
  const Settings = useSession() ? RiderSettings : GuestSettings;

  return listRelatedFields(article).length > 0 ? (
    <Settings article={article} initialBikeId={initialBikeId} />
  ) : null;
}
