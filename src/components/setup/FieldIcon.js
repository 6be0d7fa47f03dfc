import { getSetupField } from '../../domain/setupFields';
import { getClickOrigin, getPartLimit } from '../../domain/setupLimits';
import { Dial } from '../drawings/Dial';
import { TireIcon } from '../drawings/TireIcon';

/** The dial or tire of a setup field, and nothing for any other field. */
export function FieldIcon({ fieldName, setup, limits, size, tireColor }) {
  const { damping, parameter } = getSetupField(fieldName);

  if (damping) {
    return (
      <Dial
        damping={damping}
        clicks={setup[fieldName]}
        clickTotal={getPartLimit(fieldName, limits)}
        origin={getClickOrigin(fieldName, setup)}
        size={size}
      />
    );
  }
  return parameter === 'tirePsi' ? (
    <TireIcon size={size} colorName={tireColor} />
  ) : null;
}
