import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { FormStepperRow } from '../../components/form/formFields';
import { DividedList } from '../../components/List';
import { LandscapeCard } from '../../components/maintenance/LandscapeCard';
import { Text } from '../../components/Text';
import { UNITS } from '../../domain/units';
import { t } from '../../i18n';

// Together these stay within the limit of `movingTimeS`, and still allow "90 minutes".
const MAX_HOURS = 99;
const MAX_MINUTES = 999;
const MINUTE_UNIT = { ...UNITS.count, step: 5 };

/** The form's `hours` and `minutes`, of which at least one must be above zero. */
export function DurationFields({ form }) {
  const hasHours = useWatch({ control: form.control, name: 'hours' }) > 0;
  const { clearErrors } = form;

  useEffect(() => {
    clearErrors('minutes');
  }, [clearErrors, hasHours]);

  return (
    <LandscapeCard>
      <Text role="heading" variant="heading">
        {t('maintenance.ride.duration')}
      </Text>
      <DividedList>
        <FormStepperRow
          form={form}
          name="hours"
          nextName="minutes"
          constraints={{ min: 0, max: MAX_HOURS }}
          unit={UNITS.count}
          startValue={1}
          label={t('maintenance.ride.hours')}
        />
        <FormStepperRow
          form={form}
          name="minutes"
          nextName="distanceM"
          constraints={{
            min: hasHours ? 0 : 1,
            max: MAX_MINUTES,
            isRequired: !hasHours,
          }}
          unit={MINUTE_UNIT}
          startValue={30}
          label={t('maintenance.ride.minutes')}
        />
      </DividedList>
    </LandscapeCard>
  );
}
