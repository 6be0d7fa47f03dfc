import { createContext, use } from 'react';

import { getSetupField } from '../../domain/setupFields';
import { getClickOrigin, getPartLimit } from '../../domain/setupLimits';
import { Dial } from '../drawings/Dial';
import { TireIcon } from '../drawings/TireIcon';

/** `{setups, progress}` turns the dials inside from `setups[0]` to `setups[1]` as the shared value `progress` goes from 0 to 1. */
export const SetupTransitionContext = createContext(null);

function getDialSetting(fieldName, setup) {
  return { clicks: setup[fieldName], origin: getClickOrigin(fieldName, setup) };
}

/** The dial or tire of a setup field, and nothing for any other field. */
export function FieldIcon({ fieldName, setup, limits, size, tireColor }) {
  const transition = use(SetupTransitionContext);
  const { damping, parameter } = getSetupField(fieldName);

  if (damping) {
    return (
      <Dial
        {...getDialSetting(fieldName, setup)}
        damping={damping}
        clickTotal={getPartLimit(fieldName, limits)}
        size={size}
        transition={
          transition && {
            progress: transition.progress,
            settings: transition.setups.map(endSetup =>
              getDialSetting(fieldName, endSetup),
            ),
          }
        }
      />
    );
  }
  return parameter === 'tirePsi' ? (
    <TireIcon size={size} colorName={tireColor} />
  ) : null;
}
