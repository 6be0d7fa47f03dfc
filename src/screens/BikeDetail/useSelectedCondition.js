import { useState } from 'react';

/** The state of the Dry/Wet toggle. It resets to the active setup's condition whenever another setup becomes active. */
export function useSelectedCondition(activeSetup) {
  const activeCondition = activeSetup?.condition ?? 'dry';
  const [condition, setCondition] = useState(activeCondition);
  const [previousSetupId, setPreviousSetupId] = useState(activeSetup?.id);

  if (activeSetup?.id !== previousSetupId) {
    setPreviousSetupId(activeSetup?.id);
    setCondition(activeCondition);
  }
  return [condition, setCondition];
}
