import { Button } from '../../components/Button';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { TextButton } from '../../components/TextButton';
import { useLatestChange } from '../../data/hooks/feedback';
import { useProfile, useUnits } from '../../data/hooks/records';
import { listEntryAdjustments } from '../../domain/feedbackPrompt';
import { getRecommendation } from '../../domain/recommendation';
import { t } from '../../i18n';
import { FeedbackLayout } from './FeedbackLayout';
import { createFieldFormatter } from './fieldFormatter';
import { NoRecommendation } from './NoRecommendation';
import { RatingCard } from './RatingCard';
import { Recommendation } from './Recommendation';
import { SymptomPicker } from './SymptomPicker';
import { useFeedbackForm } from './useFeedbackForm';
import { useScrollToSymptoms } from './useScrollToSymptoms';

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

function getTrial({ kind, remedy, plan }) {
  return kind === 'trial'
    ? { fieldName: remedy.fieldName, nextValue: plan.nextValue }
    : null;
}

function getSubmitLabel(trial, setup, units) {
  if (!trial) {
    return t('feedback.save');
  }
  const formatter = createFieldFormatter(trial.fieldName, setup, units);
  return formatter.describeApplyAction(trial.nextValue);
}

/** Feedback outside a run: ratings, symptoms, and the recommendation that can start one. */
export function FeedbackForm({ bike, setup, limits }) {
  const units = useUnits();
  const { style } = useProfile();
  const latestChange = useLatestChange(bike, setup);
  const { ratings, feedback, isRated, position, setRatings, setTags, submit } =
    useFeedbackForm(setup);

  const recommendation = getRecommendation(feedback, {
    bike,
    setup,
    limits,
    style,
  });
  const { kind, remedy } = recommendation;
  const trial = getTrial(recommendation);
  const { scrollViewRef, handleContentSizeChange, handleSymptomsLayout } =
    useScrollToSymptoms(kind !== 'none');

  return (
    <FeedbackLayout
      ref={scrollViewRef}
      onContentSizeChange={handleContentSizeChange}
      heading={t('feedback.heading')}
      subheading={describeSubject(latestChange, setup, units)}
      footer={
        <Button
          label={getSubmitLabel(trial, setup, units)}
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
          onChange={setTags}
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
