import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { getChangeEffect } from '../../domain/symptoms';
import { t } from '../../i18n';
import { createFieldFormatter } from './fieldFormatter';
import { RoundCard } from './RoundCard';

function AdviceCard({ title, message, actionLabel, onAction }) {
  return (
    <HeroCard aria-live="polite">
      <Text variant="label" color="textMuted">
        {t('feedback.advice.label')}
      </Text>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        onPress={onAction}
      />
    </HeroCard>
  );
}

function describeReason({ remedy, plan }, setup) {
  const { fieldName, effect, tag, parameter } = remedy;
  const step = plan.nextValue - setup[fieldName];
  return getChangeEffect(fieldName, step, setup) === effect
    ? t(`feedback.reasons.${tag}.${parameter}`)
    : t('feedback.advice.oppositeDirection');
}

/** Shows a result of `getRecommendation` that has a remedy. */
export function Recommendation({ recommendation, setup, limits }) {
  const navigation = useNavigation();
  const { kind, remedy, plan, isSpacerSuggested } = recommendation;
  const { fieldName } = remedy;
  const { label, describeValue } = createFieldFormatter(
    fieldName,
    setup,
    useUnits(),
  );

  const openArticle = articleId =>
    navigation.navigate('Article', { articleId, bikeId: setup.bikeId });

  if (kind === 'spring') {
    return (
      <AdviceCard
        title={t(`feedback.advice.spring.${remedy.effect}`)}
        message={t('feedback.advice.spring.message')}
        actionLabel={t('feedback.advice.spring.action')}
        onAction={() => openArticle('set-up-a-coil')}
      />
    );
  }
  if (kind === 'missingValue') {
    return (
      <AdviceCard
        title={t('feedback.advice.missingValue.title', { field: label })}
        message={t('feedback.advice.missingValue.message')}
        actionLabel={t('feedback.advice.missingValue.action')}
        onAction={() =>
          navigation.navigate('SetupEditor', {
            bikeId: setup.bikeId,
            setupId: setup.id,
            fieldName,
          })
        }
      />
    );
  }

  return (
    <>
      {kind === 'trial' ? (
        <RoundCard
          fieldName={fieldName}
          plan={plan}
          oldValue={setup[fieldName]}
          setup={setup}
          limits={limits}
          message={describeReason(recommendation, setup)}
        />
      ) : (
        <AdviceCard
          title={t('feedback.advice.atLimit.title', { field: label })}
          message={t('feedback.advice.atLimit.message', {
            value: describeValue(setup[fieldName]),
          })}
          actionLabel={t('feedback.openGuide')}
          onAction={() => openArticle(remedy.articleId)}
        />
      )}
      {isSpacerSuggested ? (
        <ListCard>
          <ListRow
            icon={Layers}
            title={t('feedback.advice.spacer.title')}
            subtitle={t('feedback.advice.spacer.message')}
            onPress={() => openArticle('tune-with-spacers')}
          />
        </ListCard>
      ) : null}
    </>
  );
}
