import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { isRuledOut } from '../../domain/bracketing';
import { t } from '../../i18n';
import { spacing } from '../../theme';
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
      <View style={styles.result}>
        <Text variant="numericLarge">{formatter.formatFigure(best.value)}</Text>
        <Badge
          tone={isRuledOut(best) ? 'warning' : 'success'}
          label={t('feedback.result.rating', { rating: best.rating })}
        />
      </View>
      <Text variant="captionStrong">
        {formatter.describeInstruction(oldValue, best.value)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gutter,
  },
});
