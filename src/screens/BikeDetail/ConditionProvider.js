import { createContext, use, useState } from 'react';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

const ConditionContext = createContext(null);
const WetOpacityContext = createContext(null);

/**
 * Holds the state of the Dry/Wet toggle, so that a tap renders only the
 * components that read it. It resets whenever another setup becomes active.
 */
export function ConditionProvider({ activeSetup, children }) {
  const activeCondition = activeSetup?.condition ?? 'dry';
  const [condition, setCondition] = useState(activeCondition);
  const [previousSetupId, setPreviousSetupId] = useState(activeSetup?.id);
  const wetOpacity = useAnimatedNumber(condition === 'wet' ? 1 : 0);

  if (activeSetup?.id !== previousSetupId) {
    setPreviousSetupId(activeSetup?.id);
    setCondition(activeCondition);
  }

  return (
    <ConditionContext value={[condition, setCondition]}>
      <WetOpacityContext value={wetOpacity}>{children}</WetOpacityContext>
    </ConditionContext>
  );
}

/** Returns `[condition, setCondition]`. */
export function useSelectedCondition() {
  return use(ConditionContext);
}

/** Returns a shared value that eases between 0 (dry) and 1 (wet) without a render. */
export function useWetOpacity() {
  return use(WetOpacityContext);
}
