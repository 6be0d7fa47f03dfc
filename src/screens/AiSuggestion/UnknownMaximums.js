import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { getSpringType, POSITIONS } from '../../domain/setupFields';

/** Asks for each air spring's unknown maximum, since a default stands in for it and can refuse a right answer. */
export function UnknownMaximums({ bike }) {
  return POSITIONS.filter(
    position => getSpringType(bike, position) === 'air',
  ).map(position => (
    <MaxPressureNotice key={position} bike={bike} position={position} />
  ));
}
