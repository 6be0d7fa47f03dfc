import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/FieldError';
import { Stepper } from '../../components/form/Stepper';
import { SagReading } from '../../components/setup/SagReading';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useUnits } from '../../data/hooks/records';
import { getSagPercentUnit } from '../../domain/sag';
import { getFieldName, getSpringField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

/** Takes a sag as a length or a percentage, and shows it against the target. */
export function SagCard({ form, position, sagPercent, onLayout }) {
  const units = useUnits();
  const [isPercent, setIsPercent] = useState(false);
  const { bike, draft } = form;
  const fieldName = getFieldName(position, 'sagMm');
  const springField = getSpringField(bike, position);
  const springValue = draft[springField.name];
  const unit = isPercent ? getSagPercentUnit(bike, position) : units.length;
  const { error, ...stepperProps } = form.getStepperProps(fieldName, unit);

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <View style={styles.header}>
        <Text variant="label" color="textMuted">
          {joinDetails(
            t(`setup.positions.${position}`),
            springValue !== null &&
              formatMeasurement(springValue, units[springField.quantity]),
          )}
        </Text>
        <TextButton
          label={t(
            isPercent ? 'guide.sag.enterLength' : 'guide.sag.enterPercent',
          )}
          onPress={() => setIsPercent(!isPercent)}
        />
      </View>
      <Stepper
        isLarge
        label={t(`setup.fields.${fieldName}`)}
        hasError={Boolean(error)}
        {...stepperProps}
      />
      <FieldError message={error} />
      <SagReading bike={bike} position={position} sagPercent={sagPercent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingTop: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The link's touch target reaches over the stepper's blank top edge.
    marginBottom: -spacing.medium,
    zIndex: 1,
  },
});
