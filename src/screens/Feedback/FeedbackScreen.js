import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useActiveRun } from '../../data/hooks/feedback';
import { useActiveSetup } from '../../data/hooks/records';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { FeedbackForm } from './FeedbackForm';
import { FeedbackLayout } from './FeedbackLayout';
import { RunOutcome } from './RunOutcome';
import { TrialForm } from './TrialForm';

function Feedback({ bike, navigation }) {
  const setup = useActiveSetup(bike);
  const limits = useSetupLimits(bike);
  const run = useActiveRun(bike, setup);
  const [outcome, setOutcome] = useState(null);

  if (!setup) {
    return (
      <FeedbackLayout>
        <EmptyState
          icon={SlidersHorizontal}
          title={t('feedback.noSetup.title')}
          message={t('feedback.noSetup.message')}
        >
          <Button
            label={t('feedback.noSetup.action')}
            onPress={() =>
              navigation.replace('SetupGuide', { bikeId: bike.id })
            }
          />
        </EmptyState>
      </FeedbackLayout>
    );
  }
  if (outcome) {
    return <RunOutcome outcome={outcome} setup={setup} limits={limits} />;
  }

  return run ? (
    <TrialForm
      key={run.latestFeedback.id}
      bike={bike}
      setup={setup}
      limits={limits}
      run={run}
      onEnd={setOutcome}
    />
  ) : (
    <FeedbackForm key={setup.id} bike={bike} setup={setup} limits={limits} />
  );
}

export const FeedbackScreen = withBike(Feedback);
