import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { TextButton } from '../../components/TextButton';
import { saveFeedback } from '../../data/actions/feedback';
import { useLatestChange } from '../../data/hooks/feedback';
import { useProfile, useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { listEntryAdjustments } from '../../domain/feedbackPrompt';
import { getRecommendation } from '../../domain/recommendation';
import { choosePositionToTune } from '../../domain/symptoms';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { FeedbackLayout } from './FeedbackLayout';
import { createFieldFormatter } from './fieldFormatter';
import { NoRecommendation } from './NoRecommendation';
import { RatingCard } from './RatingCard';
import { Recommendation } from './Recommendation';
import { SymptomPicker } from './SymptomPicker';
import { useApplyTrial } from './useApplyTrial';
import { useScrollToSymptoms } from './useScrollToSymptoms';

const NO_RATINGS = { frontRating: null, rearRating: null };

function describeSubject(latestChange, setup, units) {
  const adjustments = latestChange ? listEntryAdjustments(latestChange) : [];
  if (adjustments.length !== 1) {
    return t('feedback.withSetup', { name: setup.name });
  }
  const [{ field, newValue }] = adjustments;
  const { label, describeValue } = createFieldFormatter(field, setup, units);
  return t('feedback.sinceChange', {
    field: label.toLowerCase(),
    value: describeValue(newValue),
  });
}

/** Feedback outside a run: ratings, symptoms, and the recommendation that can start one. */
export function FeedbackForm({ bike, setup, limits }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const units = useUnits();
  const { style } = useProfile();
  const latestChange = useLatestChange(bike, setup);
  const applyTrial = useApplyTrial(setup);
  const [ratings, setRatings] = useState(NO_RATINGS);
  const [tagsByPosition, setTagsByPosition] = useState({});
  const releaseGuard = useDiscardGuard(ratings !== NO_RATINGS);

  const isRated = !Object.values(ratings).includes(null);
  const position = isRated ? choosePositionToTune(ratings) : null;
  const feedback = { ...ratings, tags: tagsByPosition[position] ?? [] };
  const recommendation = getRecommendation(feedback, {
    bike,
    setup,
    limits,
    style,
  });
  const { kind, remedy, plan } = recommendation;
  const trial =
    kind === 'trial'
      ? { fieldName: remedy.fieldName, nextValue: plan.nextValue }
      : null;
  const submitLabel = trial
    ? createFieldFormatter(trial.fieldName, setup, units).describeApplyAction(
        trial.nextValue,
      )
    : t('feedback.save');

  const { scrollViewRef, handleContentSizeChange, handleSymptomsLayout } =
    useScrollToSymptoms(kind !== 'none');

  const [submit] = useAction(async acceptedTrial => {
    if (acceptedTrial) {
      await applyTrial(feedback, acceptedTrial);
      return;
    }
    await saveFeedback(dataStore, setup, feedback);
    showToast(t('feedback.saved'));
    releaseGuard();
    navigation.goBack();
  });

  return (
    <FeedbackLayout
      ref={scrollViewRef}
      onContentSizeChange={handleContentSizeChange}
      heading={t('feedback.heading')}
      subheading={describeSubject(latestChange, setup, units)}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isRated}
          onPress={() => submit(trial)}
        />
      }
    >
      <RatingCard ratings={ratings} onChange={setRatings} />
      {position ? (
        <SymptomPicker
          bike={bike}
          position={position}
          tags={feedback.tags}
          onChange={tags =>
            setTagsByPosition({ ...tagsByPosition, [position]: tags })
          }
          onLayout={handleSymptomsLayout}
        />
      ) : null}
      {remedy ? (
        <Recommendation
          recommendation={recommendation}
          setup={setup}
          limits={limits}
        />
      ) : (
        <NoRecommendation
          bike={bike}
          setup={setup}
          isRated={isRated}
          position={position}
        />
      )}
      {remedy?.parameter === 'psi' && kind !== 'spring' ? (
        <MaxPressureNotice bike={bike} position={position} />
      ) : null}
      {trial ? (
        <TextButton
          label={t('feedback.saveOnly')}
          onPress={() => submit(null)}
        />
      ) : null}
    </FeedbackLayout>
  );
}
