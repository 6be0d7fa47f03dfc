import { createContext, use, useMemo } from 'react';
import { createStore, useStore } from 'zustand';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

const SelectionStoreContext = createContext(null);
const WetProgressContext = createContext(null);

/**
 * Holds the state of the Dry/Wet toggle, so that a tap renders only the
 * components that read it. It resets whenever another setup becomes active.
 */
export function ConditionProvider({ activeSetup, children }) {
  const { id: setupId, condition = 'dry' } = activeSetup ?? {};
  const selectionStore = useMemo(
    () => createStore(() => ({ setupId, condition })),
    [setupId, condition],
  );
  const isWet = useStore(selectionStore).condition === 'wet';
  const wetProgress = useAnimatedNumber(isWet ? 1 : 0);

  return (
    <SelectionStoreContext value={selectionStore}>
      <WetProgressContext value={wetProgress}>{children}</WetProgressContext>
    </SelectionStoreContext>
  );
}

/** Returns `[condition, setCondition]`. */
export function useSelectedCondition() {
  const selectionStore = use(SelectionStoreContext);
  return [
    useStore(selectionStore).condition,
    condition => selectionStore.setState({ condition }),
  ];
}

/** Returns a shared value that eases between 0 (dry) and 1 (wet) without a render. */
export function useWetProgress() {
  return use(WetProgressContext);
}
