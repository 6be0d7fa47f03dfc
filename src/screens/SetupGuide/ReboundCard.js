import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { StepperRow } from '../../components/form/StepperRow';
import { DividedList } from '../../components/List';
import { describeExcess } from '../../components/setup/describeSetting';
import { StepperRowIcon } from '../../components/setup/StepperRowIcon';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { CLICK_TOTAL_FIELDS } from '../../domain/guideDraft';
import {
  getFieldName,
  getFieldValue,
  getSetupField,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { spacing } from '../../theme';

function DialRow({ form, fieldName }) {
  const units = useUnits();
  const { draft } = form;
  // A click total that is blank or mistyped sets no limit.
  const clickTotals = pickBy(
    pick(draft, CLICK_TOTAL_FIELDS),
    total => total > 0,
  );
  const limits = { ...form.limits, ...clickTotals };
  const excess = describeExcess(getSetupField(fieldName), {
    draft,
    limits,
    units,
  });

  return (
    <StepperRow
      label={t(`setup.fields.${fieldName}`)}
      hint={excess ?? t('guide.rebound.origin')}
      hintColor={excess ? 'warning' : 'textMuted'}
      leading={
        <StepperRowIcon fieldName={fieldName} setup={draft} limits={limits} />
      }
      {...form.getStepperProps(fieldName)}
    />
  );
}

/** A position's rebound. Without `chartClicks` (from `findChartRebound`), the rider first counts the dial's clicks. */
export function ReboundCard({ form, position, chartClicks }) {
  const units = useUnits();
  const hasHighSpeed = Number.isFinite(chartClicks?.hsr);
  const sourceText = chartClicks
    ? t('guide.rebound.chartSource', {
        context: hasHighSpeed ? 'withHighSpeed' : undefined,
        clicks: chartClicks.rebound,
        highSpeedClicks: chartClicks.hsr,
        pressure: formatMeasurement(
          getFieldValue(form.draft, position, 'psi'),
          units.suspensionPressure,
        ),
      })
    : t('guide.rebound.middleSource');

  return (
    <Card style={styles.card}>
      <DividedList>
        {chartClicks ? null : (
          <StepperRow
            label={t('guide.rebound.clickTotal', { position })}
            hint={t('guide.rebound.clickTotalHint')}
            {...form.getStepperProps(getFieldName(position, 'maxRebound'))}
          />
        )}
        <DialRow form={form} fieldName={getFieldName(position, 'rebound')} />
        {hasHighSpeed ? (
          <DialRow form={form} fieldName={getFieldName(position, 'hsr')} />
        ) : null}
      </DividedList>
      <Text variant="caption" color="textMuted">
        {sourceText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
});
