import keyBy from 'lodash/keyBy';
import { useWindowDimensions, View } from 'react-native';

import { useSetupLimits } from '../../data/hooks/catalog';
import {
  getFieldName,
  getFieldValue,
  getSpringField,
  getSpringType,
  listPositions,
  POSITIONS,
} from '../../domain/setupFields';
import { spacing } from '../../theme';
import { Columns } from '../Columns';
import { HardtailNote } from './HardtailNote';
import { MinorValues } from './MinorValues';
import { SettingCell } from './SettingCell';
import { SpringSummary } from './SpringSummary';

const NARROW_SCREEN_WIDTH = 360;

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

    return (
      <View key={position}>
        {isRigid ? (
          <HardtailNote bike={bike} hasDrawing={hasCompression} />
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
        <MinorValues
          bike={bike}
          setup={setup}
          position={position}
          changesByField={changesByField}
          tone={tone}
        />
      </View>
    );
  }

  return <Columns gap={spacing.large}>{POSITIONS.map(renderColumn)}</Columns>;
}
