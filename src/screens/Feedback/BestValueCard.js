import { HeroCard } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { createFieldFormatter } from './fieldFormatter';
import { FieldHeading } from './FieldHeading';

/** The `best` result of a run, and how to get there from `oldValue`, which is on the bike. */
export function BestValueCard({
  label,
  fieldName,
  best,
  oldValue,
  setup,
  limits,
}) {
  const formatter = createFieldFormatter(fieldName, setup, useUnits());

  return (
    <HeroCard aria-live="polite">
      <FieldHeading
        label={label}
        caption={formatter.scaleLabel}
        fieldName={fieldName}
        value={best.value}
        setup={setup}
        limits={limits}
      />
      <Figure
        variant="numericLarge"
        value={formatter.formatFigure(best.value)}
        suffix={t('feedback.result.rating', { rating: best.rating })}
      />
      <Text variant="captionStrong">
        {formatter.describeInstruction(oldValue, best.value)}
      </Text>
    </HeroCard>
  );
}
