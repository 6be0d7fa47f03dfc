import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../components/overlays/ToastProvider';
import { saveFeedback } from '../../data/actions/feedback';
import { useDataStore } from '../../data/RiderProvider';
import { choosePositionToTune } from '../../domain/symptoms';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { useApplyTrial } from './useApplyTrial';

const NO_RATINGS = { frontRating: null, rearRating: null };

/**
 * Holds the ratings, and the symptom tags of the `position` that they select for tuning.
 * `submit(trial)` saves them and starts a run, or leaves the screen if `trial` is null.
 */
export function useFeedbackForm(setup) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const applyTrial = useApplyTrial(setup);
  const [ratings, setRatings] = useState(NO_RATINGS);
  const [tagsByPosition, setTagsByPosition] = useState({});
  const releaseGuard = useDiscardGuard(ratings !== NO_RATINGS);

  const isRated = !Object.values(ratings).includes(null);
  const position = isRated ? choosePositionToTune(ratings) : null;
  const feedback = { ...ratings, tags: tagsByPosition[position] ?? [] };

  function setTags(tags) {
    setTagsByPosition({ ...tagsByPosition, [position]: tags });
  }

  const [submit] = useAction(async trial => {
    if (trial) {
      await applyTrial(feedback, trial);
      return;
    }
    await saveFeedback(dataStore, setup, feedback);
    showToast(t('feedback.saved'));
    releaseGuard();
    navigation.goBack();
  });

  return { ratings, feedback, isRated, position, setRatings, setTags, submit };
}
