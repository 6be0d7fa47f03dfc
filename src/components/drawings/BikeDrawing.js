import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { PART_COLORS } from '../../theme';
import {
  Cockpit,
  Drivetrain,
  Fork,
  FrontTriangle,
  MotorAndBattery,
  RearSuspension,
  RigidRearTriangle,
} from './bikeShapes';
import { Wheel } from './Wheel';

/** Draws `bike`, or a full-suspension bike without one. `style` sets its width or its height. */
export const BikeDrawing = memo(function BikeDrawing({
  bike,
  frameColor = PART_COLORS.heroFrame,
  style,
}) {
  return (
    <View aria-hidden style={[styles.drawing, style]}>
      <Svg width="100%" height="100%" viewBox="-390 -745 2030 1135">
        <G transform="scale(1 -1)">
          <Wheel x={0} />
          <Wheel x={1250} />
          <Fork />
          <Cockpit />
          <FrontTriangle color={frameColor} />
          {bike?.shockSpringType === 'none' ? (
            <RigidRearTriangle color={frameColor} />
          ) : (
            <RearSuspension
              color={frameColor}
              isCoil={bike?.shockSpringType === 'coil'}
            />
          )}
          {bike?.type === 'emtb' ? (
            <MotorAndBattery color={frameColor} />
          ) : null}
          <Drivetrain />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { aspectRatio: 2030 / 1135, maxWidth: '100%' },
});
