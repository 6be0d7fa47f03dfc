import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Markdown } from '../../components/markdown/Markdown';
import { useSession } from '../../data/AppProvider';
import { useRecord } from '../../data/hooks/records';
import { useLastOpenedBike } from '../../data/hooks/useLastOpenedBike';
import { listRelatedFields, splitFirstSection } from '../../domain/articles';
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

/** A problem guide's body, with its affected settings after the steps. */
export function ProblemBody({ article, initialBikeId }) {
  // A guest has no data store, so the rider's hooks must not run.
  const Settings = useSession() ? RiderSettings : GuestSettings;
  const [steps, laterSections] = splitFirstSection(article.body);

  return (
    <>
      <Markdown source={steps} />
      {listRelatedFields(article).length > 0 ? (
        <Settings article={article} initialBikeId={initialBikeId} />
      ) : null}
      {laterSections ? <Markdown source={laterSections} /> : null}
    </>
  );
}
