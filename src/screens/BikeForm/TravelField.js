import { useState } from 'react';

import { FormNumberField } from '../../components/form/formFields';
import { useUnits } from '../../data/hooks/records';
import { convertTypedTravel, getTypedTravelUnit } from '../../domain/bikeParts';
import { getTravelFieldName } from '../../domain/setupFields';
import { parseDecimal, UNITS } from '../../domain/units';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { getInputProps, getValidNumber } from './formValues';

function describeInBothUnits(travelMm) {
  return travelMm === null
    ? t('bikeForm.travelUnitsHint')
    : [UNITS.mm, UNITS.in]
        .map(unit => formatMeasurement(travelMm, unit))
        .join(' = ');
}

/** Edits a fork's travel or a shock's stroke in mm, and also takes inches from a rider who uses them. */
export function TravelField({ form, draft, position }) {
  const name = getTravelFieldName(position);
  const lengthUnit = useUnits().length;
  const [typedText, setTypedText] = useState('');

  const parseTravel = text =>
    convertTypedTravel(parseDecimal(text), position, lengthUnit);
  // The picker can set the travel too, which outdates the typed text.
  const typedProps = Object.is(parseTravel(typedText), draft[name]) && {
    value: typedText,
    suffix: getTypedTravelUnit(parseDecimal(typedText), lengthUnit).symbol,
  };
  const hints = [
    t(`bikeForm.${position}.travelHint`),
    ...(lengthUnit === UNITS.in
      ? [describeInBothUnits(getValidNumber(draft, name))]
      : []),
  ];

  function handleChangeText(text) {
    const { isTouched, invalid } = form.getFieldState(name);
    setTypedText(text);
    form.setValue(name, parseTravel(text), {
      shouldDirty: true,
      shouldValidate: isTouched || invalid,
    });
  }

  return (
    <FormNumberField
      {...getInputProps(form, name)}
      {...typedProps}
      unit={UNITS.mm}
      label={t(`bikeForm.${position}.travel`)}
      placeholder={t(
        position === 'fork' ? 'common.noValue' : 'common.optional',
      )}
      hint={hints.join('\n')}
      onChangeText={handleChangeText}
    />
  );
}
