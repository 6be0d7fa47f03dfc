import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { useSetupLimits } from '../../data/hooks/catalog';
import { useFeedbackPrompt } from '../../data/hooks/feedback';
import { planActiveRun } from '../../domain/bracketRun';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

function describeChangePrompt({ setup, change }) {
  return {
    icon: MessageSquareText,
    title: t('feedback.prompt.change.title', { name: setup.name }),
    status: t('feedback.prompt.change.status', {
      timeAgo: moment(change.createdAt).fromNow(),
    }),
    actionLabel: t('feedback.prompt.change.action'),
  };
}

function describeTrialPrompt({ setup, run }, limits) {
  const { roundNumber, roundCount } = planActiveRun(run, { setup, limits });
  const field = t(`setup.fields.${run.remedy.fieldName}`).toLowerCase();
  return {
    icon: SlidersHorizontal,
    title: t('feedback.prompt.trial.title', { field, name: setup.name }),
    status: t('feedback.prompt.trial.status', { roundNumber, roundCount }),
    actionLabel: t('feedback.prompt.trial.action'),
  };
}

/** A dismissible card that asks how the bike's active setup rode. */
export function FeedbackPrompt({ bike }) {
  const navigation = useNavigation();
  const limits = useSetupLimits(bike);
  const prompt = useFeedbackPrompt(bike);
  const [dismissPrompt] = useAction(() => prompt.dismissPrompt());

  if (!prompt) {
    return null;
  }

  const { name } = prompt.setup;
  const { icon, title, status, actionLabel } = prompt.run
    ? describeTrialPrompt(prompt, limits)
    : describeChangePrompt(prompt);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinDetails(bike.name, status)}
        trailing={
          <View style={styles.dismiss}>
            <IconButton
              icon={X}
              label={t('feedback.prompt.dismiss', { name })}
              color="textMuted"
              background={null}
              onPress={dismissPrompt}
            />
          </View>
        }
      />
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        onPress={() => navigation.navigate('Feedback', { bikeId: bike.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  dismiss: {
    alignSelf: 'flex-start',
    marginTop: -spacing.small,
    marginHorizontal: -spacing.gap,
  },
});
