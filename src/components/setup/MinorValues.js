import { useMemo } from 'react';

import { useUnits } from '../../data/hooks/records';
import { listBikeFields } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { TONES } from '../../theme';
import { Text } from '../Text';

const MINOR_PARAMETERS = ['hsr', 'hsc', 'tokens', 'secondaryPsi'];
const NO_BREAK_SPACE = '\u00a0';

function listMinorFields(bike, position) {
  const fields = listBikeFields(bike).filter(
    field => field.position === position,
  );
  return MINOR_PARAMETERS.flatMap(parameter =>
    fields.filter(field => field.parameter === parameter),
  );
}

function describeValue({ parameter, value, oldValue, unit }) {
  const description = t(`setup.card.${parameter}`, {
    count: value,
    value: formatMeasurement(value, unit),
  }).replace(' ', NO_BREAK_SPACE);
  return oldValue === null
    ? description
    : `${description}, ${t('setup.was', { value: formatValue(oldValue, unit) })}`;
}

/** The small print of a setup card's column: high-speed dials, spacers and the second air chamber. */
export function MinorValues({ bike, setup, position, changesByField, tone }) {
  const units = useUnits();
  const minorFields = useMemo(
    () => listMinorFields(bike, position),
    [bike, position],
  );
  const fields = minorFields.filter(({ name }) => setup[name] !== null);
  const hasChange = fields.some(({ name }) => name in changesByField);
  const descriptions = fields.map(({ name, parameter, quantity }) =>
    describeValue({
      parameter,
      value: setup[name],
      oldValue: changesByField[name]?.oldValue ?? null,
      unit: units[quantity],
    }),
  );

  if (fields.length === 0) {
    return null;
  }

  if (!hasChange) {
    return (
      <Text variant="caption" color="textMuted">
        {joinDetails(...descriptions)}
      </Text>
    );
  }

  return fields.map(({ name }, index) => (
    <Text
      key={name}
      variant="caption"
      color={name in changesByField ? TONES[tone].foreground : 'textMuted'}
    >
      {descriptions[index]}
    </Text>
  ));
}
