import { HeroCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { createFieldFormatter } from './fieldFormatter';
import { FieldHeading } from './FieldHeading';
import { TrialTile } from './TrialTile';

const MAX_LARGE_FIGURE_LENGTH = 3;

function getTileKind(result, plan, currentValue) {
  if (result.value === currentValue) {
    return result.rating === null ? 'thisRun' : 'now';
  }
  if (result.rating === null) {
    return result.value === plan.nextValue ? 'nextRun' : 'then';
  }
  return result === plan.baseline ? 'start' : 'tried';
}

/**
 * The current round of an unsettled `plan`: its baseline and its trials. The
 * next one is highlighted, with its step from `oldValue`, the last value ridden.
 */
export function RoundCard({
  fieldName,
  plan,
  oldValue,
  setup,
  limits,
  message,
}) {
  const formatter = createFieldFormatter(fieldName, setup, useUnits());
  const { baseline, trials, nextValue, roundNumber, roundCount } = plan;
  const results = [baseline, ...trials];
  const isApplied = setup[fieldName] === nextValue;
  const hasLongFigure = results.some(
    ({ value }) =>
      formatter.formatFigure(value).length > MAX_LARGE_FIGURE_LENGTH,
  );

  function describeResult({ value, rating }) {
    if (rating !== null) {
      return t('feedback.rating.given', { rating });
    }
    return formatter.describeStep(
      value === nextValue ? oldValue : baseline.value,
      value,
    );
  }

  return (
    <HeroCard aria-live="polite">
      <FieldHeading
        label={t(`feedback.round.${isApplied ? 'testing' : 'recommendation'}`, {
          roundNumber,
          roundCount,
        })}
        caption={formatter.scaleLabel}
        fieldName={fieldName}
        value={nextValue}
        setup={setup}
        limits={limits}
      />
      <Columns gap={spacing.small}>
        {results.map(result => (
          <TrialTile
            key={result.value}
            label={t(
              `feedback.round.${getTileKind(result, plan, setup[fieldName])}`,
            )}
            figure={formatter.formatFigure(result.value)}
            caption={describeResult(result)}
            isHighlighted={result.value === nextValue}
            isCompact={hasLongFigure}
          />
        ))}
      </Columns>
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{`${message}\n`}</Text>
        {t('feedback.round.method')}
      </Text>
    </HeroCard>
  );
}
