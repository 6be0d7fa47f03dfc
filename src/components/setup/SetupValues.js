import keyBy from 'lodash/keyBy';
import { useWindowDimensions, View } from 'react-native';

import { useSetupLimits } from '../../data/hooks/catalog';
import { useUnits } from '../../data/hooks/records';
import {
  getFieldName,
  getFieldValue,
  getSpringField,
  getSpringType,
  listBikeFields,
  listPositions,
  POSITIONS,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';
import { Columns } from '../Columns';
import { Text } from '../Text';
import { HardtailNote } from './HardtailNote';
import { SettingCell } from './SettingCell';
import { SpringSummary } from './SpringSummary';

const MINOR_PARAMETERS = ['hsr', 'hsc', 'tokens', 'secondaryPsi'];
const NARROW_SCREEN_WIDTH = 360;

function describeMinorValues({ bike, setup, position, changesByField, units }) {
  const fields = listBikeFields(bike).filter(
    field => field.position === position && setup[field.name] !== null,
  );
  const descriptions = MINOR_PARAMETERS.flatMap(parameter =>
    fields.filter(field => field.parameter === parameter),
  ).map(({ name, parameter, quantity }) => {
    const description = t(`setup.card.${parameter}`, {
      count: setup[name],
      value: formatMeasurement(setup[name], units[quantity]),
    });
    const oldValue = changesByField[name]?.oldValue ?? null;
    return oldValue === null
      ? description
      : `${description}, ${t('setup.was', { value: formatValue(oldValue, units[quantity]) })}`;
  });
  return joinDetails(...descriptions);
}

/**
 * The two columns of the setup card. `changes` (from `diffSetups`) are
 * highlighted in `tone`, and `onPressField(fieldName)` makes each value a button.
 */
export function SetupValues({
  bike,
  setup,
  changes = [],
  tone = 'accent',
  onPressField,
}) {
  const units = useUnits();
  const limits = useSetupLimits(bike);
  const iconSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 28 : 40;
  const changesByField = keyBy(changes, 'field');
  // Both columns get the row when one has the dial, which keeps the tires level.
  const hasCompression = listPositions(bike).some(
    position => getFieldValue(setup, position, 'lsc') !== null,
  );
  const dialParameters = hasCompression ? ['rebound', 'lsc'] : ['rebound'];

  function renderColumn(position) {
    const isRigid = getSpringType(bike, position) === 'none';
    const fieldNames = [...(isRigid ? [] : dialParameters), 'tirePsi'].map(
      parameter => getFieldName(position, parameter),
    );
    const minorValues = describeMinorValues({
      bike,
      setup,
      position,
      changesByField,
      units,
    });

    return (
      <View key={position}>
        {isRigid ? (
          <HardtailNote />
        ) : (
          <SpringSummary
            bike={bike}
            setup={setup}
            position={position}
            change={changesByField[getSpringField(bike, position).name]}
            tone={tone}
            onPressField={onPressField}
          />
        )}
        {fieldNames.map(fieldName => (
          <SettingCell
            key={fieldName}
            fieldName={fieldName}
            setup={setup}
            limits={limits}
            change={changesByField[fieldName]}
            tone={tone}
            iconSize={iconSize}
            onPressField={onPressField}
          />
        ))}
        {minorValues ? (
          <Text variant="caption" color="textMuted">
            {minorValues}
          </Text>
        ) : null}
      </View>
    );
  }

  return <Columns gap={spacing.large}>{POSITIONS.map(renderColumn)}</Columns>;
}
