import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent } from 'react';

import { Button } from '../../components/Button';
import { updateProfile } from '../../data/actions/profile';
import { useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { useAiSuggestion } from '../../hooks/useAiSuggestion';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { AiFailure } from './AiFailure';
import { AiLayout } from './AiLayout';
import { AiRequest } from './AiRequest';
import { AiResult } from './AiResult';

function AiSuggestion({ bike }) {
  const dataStore = useDataStore();
  const { hasAiConsent } = useProfile();
  const { status, values, requestSuggestion } = useAiSuggestion(bike);
  const handleConsent = useEffectEvent(requestSuggestion);

  useEffect(() => {
    if (hasAiConsent) {
      handleConsent();
    }
  }, [hasAiConsent]);

  const [grantConsent] = useAction(() =>
    updateProfile(dataStore, { hasAiConsent: true }),
  );

  if (!hasAiConsent) {
    return (
      <AiLayout
        footer={
          <Button
            icon={Sparkles}
            label={t('ai.consent.confirm')}
            onPress={grantConsent}
          />
        }
      >
        <AiRequest bike={bike} stage="consent" />
      </AiLayout>
    );
  }
  if (status === 'idle' || status === 'waiting') {
    return (
      <AiLayout
        footer={
          <Button
            isBusy
            disabled
            variant="secondary"
            label={t('ai.waiting.status')}
          />
        }
      >
        <AiRequest bike={bike} stage="waiting" />
      </AiLayout>
    );
  }

  return status === 'ready' ? (
    <AiResult bike={bike} values={values} />
  ) : (
    <AiFailure bike={bike} status={status} onRetry={requestSuggestion} />
  );
}

export const AiSuggestionScreen = withBike(AiSuggestion);
