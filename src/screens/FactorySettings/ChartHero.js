import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useProfile, useUnits } from '../../data/hooks/records';
import {
  getChartWeightKg,
  isBetweenRows,
  listChartRows,
} from '../../domain/factorySuggestion';
import { getFieldValue, getTravelMm } from '../../domain/setupFields';
import { UNITS } from '../../domain/units';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { formatChartYears, formatMeasuredRange } from '../../i18n/formatChart';
import { spacing } from '../../theme';
import { PressureChart } from './PressureChart';

function describeStartRule(
  { brand, psiPerLb },
  { suspensionPressure, weight },
) {
  const psiPerWeightUnit = (psiPerLb * weight.factor) / UNITS.lb.factor;
  return t('factory.hero.startRule', {
    brand,
    pressure: formatMeasurement(psiPerWeightUnit, {
      ...suspensionPressure,
      decimals: 2,
    }),
    weightUnit: weight.symbol,
  });
}

function listNotes({ chart, suggestion, suggestedValues, position }, units) {
  const { brand, psiPerLb } = chart;
  const { row, weightKg, ebikeOffsetPsi } = suggestion;
  const psi = getFieldValue(suggestedValues, position, 'psi');
  const unit = units.suspensionPressure;

  return compact([
    psiPerLb
      ? describeStartRule(chart, units)
      : isBetweenRows(row, weightKg) && t('factory.hero.interpolated'),
    ebikeOffsetPsi &&
      t('factory.hero.ebikeOffset', {
        brand,
        pressure: formatMeasurement(ebikeOffsetPsi, unit),
      }),
    psi < suggestion.psi &&
      t('factory.hero.capped', { pressure: formatMeasurement(psi, unit) }),
  ]);
}

function SuggestedPressure({
  offer: { chart, suggestion, suggestedValues, position, maxPsi },
}) {
  const { suspensionPressure: unit, weight: weightUnit } = useUnits();
  const { pressureBound, weightKg } = suggestion;

  return (
    <View accessible>
      <Figure
        variant="numericLarge"
        value={formatValue(
          getFieldValue(suggestedValues, position, 'psi'),
          unit,
        )}
        suffix={
          pressureBound
            ? t(`factory.bounds.${pressureBound}`, { value: unit.symbol })
            : unit.symbol
        }
      />
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t(`factory.hero.${chart.weightBasis}`, {
            weight: formatMeasurement(weightKg, weightUnit),
          }),
          maxPsi &&
            t('factory.hero.maximum', {
              pressure: formatMeasurement(maxPsi, unit),
            }),
        )}
      </Text>
    </View>
  );
}

function OffChartMessage({ chart, weightKg }) {
  const unit = useUnits().weight;
  const rows = listChartRows(chart);

  return (
    <View style={styles.offChart}>
      <Text role="heading" variant="heading">
        {t('factory.offChart.title')}
      </Text>
      <Text color="textMuted">
        {t(`factory.offChart.${chart.weightBasis}`, {
          weights: formatMeasuredRange(
            rows[0].weightFromKg,
            rows.at(-1).weightToKg,
            unit,
          ),
          weight: formatMeasurement(weightKg, unit),
        })}
      </Text>
    </View>
  );
}

export function ChartHero({ bike, offer }) {
  const { chart, suggestion, position } = offer;
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const weightKg = getChartWeightKg(chart, useProfile());

  const travelMm = getTravelMm(bike, position);
  const details = joinDetails(
    formatChartYears(chart),
    // Parts are sold in mm, whatever the rider's length unit.
    travelMm && formatMeasurement(travelMm, UNITS.mm),
  );
  const notes = suggestion ? listNotes(offer, units) : [];

  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={isLargeText ? styles.fullWidth : styles.title}>
          <Text role="heading" variant="subheading">
            {chart.name}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
        </View>
        {suggestion ? <Badge label={t('factory.suggestion')} /> : null}
      </View>
      {suggestion ? (
        <SuggestedPressure offer={offer} />
      ) : (
        <OffChartMessage chart={chart} weightKg={weightKg} />
      )}
      <PressureChart
        chart={chart}
        riderRow={suggestion?.row}
        weightKg={weightKg}
      />
      {notes.map(note => (
        <Text key={note} variant="caption" color="accentText">
          {note}
        </Text>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.small,
  },
  title: { flexGrow: 1, flexBasis: 130 },
  fullWidth: { width: '100%' },
  offChart: { gap: spacing.tight },
});
