import { useMutation } from '@tanstack/react-query';

import { isTransientError } from '../api/errors';
import { useConfirm } from '../components/overlays/DialogProvider';
import { updateProfile } from '../data/actions/profile';
import { useBikeCharts, useSetupLimits } from '../data/hooks/catalog';
import { useActiveDrySetup, useProfile } from '../data/hooks/records';
import { useApiClient, useDataStore } from '../data/RiderProvider';
import { buildAiRequest, parseAiAnswer } from '../domain/aiSuggestion';
import { t } from '../i18n';
import { useAction } from './useAction';

const STATUSES_BY_ERROR_CODE = {
  AI_NOT_CONFIGURED: 'unavailable',
  AI_QUOTA_EXCEEDED: 'quotaReached',
};

function getSuggestionStatus({ isIdle, isPending, error }, values) {
  if (isIdle) {
    return 'idle';
  }
  if (isPending) {
    return 'waiting';
  }
  if (!error) {
    return values ? 'ready' : 'unreliable';
  }
  return (
    STATUSES_BY_ERROR_CODE[error.code] ??
    (isTransientError(error) ? 'offline' : 'unreliable')
  );
}

/**
 * Returns `{status, values, requestSuggestion}`. `values` is the result of
 * `parseAiAnswer` while `status` is ready, and null otherwise.
 * `requestSuggestion` first asks for consent if the profile has none.
 * @returns {{status: 'idle' | 'waiting' | 'ready' | 'unreliable' | 'offline' | 'unavailable' | 'quotaReached'}}
 */
export function useAiSuggestion(bike) {
  const apiClient = useApiClient();
  const dataStore = useDataStore();
  const confirm = useConfirm();
  const profile = useProfile();
  const setup = useActiveDrySetup(bike);
  const charts = useBikeCharts(bike);
  const limits = useSetupLimits(bike);
  const mutation = useMutation({
    mutationFn: async body =>
      parseAiAnswer(await apiClient.post('/ai/suggest', { body }), body),
  });

  const request = buildAiRequest({ profile, bike, setup, charts, limits });
  // The rider can enter a lower limit after the answer has arrived.
  const isWithinLimits =
    mutation.data && parseAiAnswer(mutation.data, request) !== null;
  const values = isWithinLimits ? mutation.data : null;

  async function requestConsent() {
    const hasAiConsent = await confirm({
      title: t('ai.consent.dialogTitle'),
      message: t('ai.consent.dialogMessage'),
      confirmLabel: t('ai.consent.confirm'),
    });
    if (hasAiConsent) {
      await updateProfile(dataStore, { hasAiConsent });
    }
    return hasAiConsent;
  }

  const [requestSuggestion] = useAction(async () => {
    const hasConsent = profile.hasAiConsent || (await requestConsent());
    if (hasConsent && !mutation.isPending) {
      mutation.mutate(request);
    }
  });

  return {
    status: getSuggestionStatus(mutation, values),
    values,
    requestSuggestion,
  };
}
