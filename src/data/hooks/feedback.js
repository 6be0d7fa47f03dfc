import { useMemo } from 'react';

import { findActiveRun } from '../../domain/bracketRun';
import { findLatestChange, isFeedbackDue } from '../../domain/feedbackPrompt';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDataStore } from '../RiderProvider';
import {
  useActiveSetup,
  useIsHistoryLoaded,
  usePreference,
  useRecords,
} from './records';

/** Returns the setup's unfinished bracketing run, or null. */
export function useActiveRun(bike, setup) {
  const feedbackList = useRecords('feedback', bike.id);
  return useMemo(
    () => setup && findActiveRun(feedbackList, bike, setup),
    [feedbackList, bike, setup],
  );
}

/** Returns the history entry of the setup's latest adjustment. It is null until history has loaded. */
export function useLatestChange(bike, setup) {
  const historyEntries = useRecords('historyEntry', bike.id);
  return useMemo(
    () => setup && findLatestChange(historyEntries, setup),
    [historyEntries, setup],
  );
}

/**
 * Returns `{setup, run, change, dismissPrompt}` while feedback on the active
 * setup is due or a trial awaits its rating. Returns null once dismissed.
 */
export function useFeedbackPrompt(bike) {
  const preferenceName = `dismissedFeedbackPromptId:${bike.id}`;
  const dataStore = useDataStore();
  const setup = useActiveSetup(bike);
  const run = useActiveRun(bike, setup);
  const change = useLatestChange(bike, setup);
  const [latestFeedback] = useRecords('feedback', bike.id);
  const rides = useRecords('ride');
  const bikes = useRecords('bike');
  const nowMs = useCurrentTime();
  const dismissedPromptId = usePreference(preferenceName);
  const isHistoryLoaded = useIsHistoryLoaded();

  const isDue =
    change !== null &&
    isFeedbackDue({ change, latestFeedback, rides, bikes }, nowMs);
  // A trial's card that was dismissed before the ride gets a new id, and so returns, once it is due.
  const promptId = isDue ? change.id : run?.latestFeedback.id;

  if (!isHistoryLoaded || !promptId || promptId === dismissedPromptId) {
    return null;
  }
  return {
    setup,
    run,
    change,
    dismissPrompt: () => dataStore.setPreference(preferenceName, promptId),
  };
}
