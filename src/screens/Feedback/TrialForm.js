import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useUnits } from '../../data/hooks/records';
import { planActiveRun } from '../../domain/bracketRun';
import { getSetupField } from '../../domain/setupFields';
import { RATING_FIELDS } from '../../domain/symptoms';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { BestValueCard } from './BestValueCard';
import { FeedbackLayout } from './FeedbackLayout';
import { createFieldFormatter } from './fieldFormatter';
import { RatingCard } from './RatingCard';
import { ResultList } from './ResultList';
import { RoundCard } from './RoundCard';
import { useApplyTrial } from './useApplyTrial';
import { useEndRun } from './useEndRun';

function SubmitButton({ plan: { isSettled, nextValue }, formatter, onSubmit }) {
  return isSettled ? (
    <Button
      label={t('feedback.trial.settle', {
        value: formatter.formatWithUnit(nextValue),
      })}
      onPress={() => onSubmit('settled')}
    />
  ) : (
    <Button
      label={formatter.describeApplyAction(nextValue)}
      onPress={() => onSubmit(null)}
    />
  );
}

function LaterButton() {
  const navigation = useNavigation();
  return (
    <Button
      variant="inverse"
      label={t('feedback.trial.later')}
      onPress={() => navigation.goBack()}
    />
  );
}

function PlanCard({ plan, oldValue, formatter, ...cardProps }) {
  return plan.isSettled ? (
    <BestValueCard
      label={t('feedback.trial.lastRun')}
      best={plan.best}
      oldValue={oldValue}
      {...cardProps}
    />
  ) : (
    <RoundCard
      plan={plan}
      oldValue={oldValue}
      message={formatter.describeInstruction(oldValue, plan.nextValue)}
      {...cardProps}
    />
  );
}

/** Feedback during a run: the rider rates the current trial, then applies the next or settles. */
export function TrialForm({ bike, setup, limits, run, onEnd }) {
  const { fieldName } = run.remedy;
  const { bracketRunId, bracketValue, frontRating, rearRating } =
    run.latestFeedback;
  const ratingField = RATING_FIELDS[getSetupField(fieldName).position];

  const formatter = createFieldFormatter(fieldName, setup, useUnits());
  const applyTrial = useApplyTrial(setup);
  const endRun = useEndRun({ bike, setup, run, formatter });
  // The other position has not changed, so it starts from its previous rating.
  const [ratings, setRatings] = useState({
    frontRating,
    rearRating,
    [ratingField]: null,
  });
  const isRated = ratings[ratingField] !== null;
  useDiscardGuard(isRated);

  const currentValue = setup[fieldName];
  const lastRatedValue = isRated ? currentValue : bracketValue;
  const plan = planActiveRun(run, {
    setup,
    limits,
    rating: ratings[ratingField],
  });
  const { best, results, nextValue, isSettled } = plan;

  const [submit] = useAction(async end => {
    if (!end) {
      await applyTrial(ratings, { runId: bracketRunId, fieldName, nextValue });
    } else if (await endRun({ end, best, ratings: isRated ? ratings : null })) {
      onEnd({ end, best, results, remedy: run.remedy, oldValue: currentValue });
    }
  });

  return (
    <FeedbackLayout
      heading={t('feedback.trial.heading')}
      subheading={t('feedback.trial.subheading', {
        field: formatter.label,
        value: formatter.describeValue(currentValue),
      })}
      footer={
        isRated ? (
          <SubmitButton plan={plan} formatter={formatter} onSubmit={submit} />
        ) : (
          <LaterButton />
        )
      }
    >
      <RatingCard ratings={ratings} onChange={setRatings} />
      <PlanCard
        fieldName={fieldName}
        plan={plan}
        oldValue={lastRatedValue}
        setup={setup}
        limits={limits}
        formatter={formatter}
      />
      {isSettled ? null : (
        <TextButton
          label={t('feedback.stop.action')}
          onPress={() => submit('stopped')}
        />
      )}
      {plan.roundNumber > 1 ? (
        <ResultList results={results} best={best} formatter={formatter} />
      ) : null}
    </FeedbackLayout>
  );
}
