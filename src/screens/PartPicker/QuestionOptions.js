import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { UNITS } from '../../domain/units';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { describeCoverage } from '../../i18n/formatChart';
import { radii, spacing } from '../../theme';

const NUMERIC_QUESTION_UNITS = { year: UNITS.count, travelMm: UNITS.mm };

function NumberGrid({ options, unit, onAnswer }) {
  const width = useIsLargeText() ? '50%' : '33.33%';

  return (
    <View style={styles.grid}>
      {options.map(option => (
        <Touchable
          key={option}
          aria-label={formatMeasurement(option, unit)}
          onPress={() => onAnswer(option)}
          style={[styles.cell, { width }]}
        >
          <Card style={styles.tile}>
            <Figure value={option} suffix={unit.symbol} />
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

export function QuestionOptions({
  question: { name, options },
  charts,
  onAnswer,
}) {
  const unit = NUMERIC_QUESTION_UNITS[name];

  function describeOption(option) {
    if (name !== 'id') {
      return { title: option ?? t('factory.picker.standard') };
    }
    const chart = charts.find(({ id }) => id === option);
    return { title: chart.name, subtitle: describeCoverage([chart]) };
  }

  if (unit) {
    return <NumberGrid options={options} unit={unit} onAnswer={onAnswer} />;
  }

  return (
    <ListCard>
      {options.map(option => (
        <ListRow
          key={option}
          {...describeOption(option)}
          onPress={() => onAnswer(option)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tight },
  cell: { padding: spacing.tight },
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.tight,
    borderRadius: radii.field,
  },
});
