import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getSetupField } from '../../domain/setupFields';
import { PressureGauge } from '../drawings/PressureGauge';
import { FieldIcon } from './FieldIcon';

/** A FieldIcon for a field that is shown on its own, where an air pressure also gets a gauge. */
export function FieldIllustration(iconProps) {
  const { fieldName, size } = iconProps;

  if (getSetupField(fieldName).quantity !== 'suspensionPressure') {
    return <FieldIcon {...iconProps} />;
  }

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 60 60">
        <PressureGauge x={30} y={30} />
      </Svg>
    </View>
  );
}
