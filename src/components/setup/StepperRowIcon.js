import { useWindowDimensions } from 'react-native';

import { FieldIcon } from './FieldIcon';

// What the margins, the stepper and the longest word take of the screen's width.
const RESERVED_WIDTH = 345;
const MIN_SIZE = 28;
const MAX_SIZE = 40;

/** A FieldIcon that shrinks, and then hides, to leave room for a StepperRow's label. */
export function StepperRowIcon(iconProps) {
  const { width, fontScale } = useWindowDimensions();
  const size = Math.min(width / fontScale - RESERVED_WIDTH, MAX_SIZE);
  return size >= MIN_SIZE ? <FieldIcon size={size} {...iconProps} /> : null;
}
