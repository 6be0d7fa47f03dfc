import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Dial } from '../../components/drawings/Dial';
import { StepperRow } from '../../components/form/StepperRow';
import { DividedList } from '../../components/List';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { getFieldName, getFieldValue } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { spacing } from '../../theme';

function DialRow({ form, fieldName, clickTotal }) {
  const isPastEnd = clickTotal > 0 && form.draft[fieldName] > clickTotal;

  return (
    <StepperRow
      label={t(`setup.fields.${fieldName}`)}
      hint={
        isPastEnd
          ? t('editor.hints.aboveMaximum', { value: clickTotal })
          : t('guide.rebound.origin')
      }
      hintColor={isPastEnd ? 'warning' : 'textMuted'}
      leading={
        <Dial
          damping="rebound"
          clicks={form.draft[fieldName]}
          clickTotal={clickTotal > 0 ? clickTotal : null}
        />
      }
      {...form.getStepperProps(fieldName)}
    />
  );
}

/** A position's rebound. Without `chartClicks` (from `findChartRebound`), the rider first counts the dial's clicks. */
export function ReboundCard({ form, position, chartClicks }) {
  const units = useUnits();
  const { draft, limits } = form;
  const sourceText = chartClicks
    ? t('guide.rebound.chartSource', {
        clicks: chartClicks.rebound,
        pressure: formatMeasurement(
          getFieldValue(draft, position, 'psi'),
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
        <DialRow
          form={form}
          fieldName={getFieldName(position, 'rebound')}
          clickTotal={getFieldValue(draft, position, 'maxRebound')}
        />
        {Number.isFinite(chartClicks?.hsr) ? (
          <DialRow
            form={form}
            fieldName={getFieldName(position, 'hsr')}
            clickTotal={getFieldValue(limits, position, 'maxHsr')}
          />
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
