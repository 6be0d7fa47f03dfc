/** Whether a change of `clickDelta` in the count opens the dial, which is counter-clockwise. */
export function isOpeningTurn(clickDelta, origin) {
  return origin === 'closed' ? clickDelta > 0 : clickDelta < 0;
}

/** @returns {'faster' | 'slower' | 'softer' | 'firmer'} */
export function getClickEffect(damping, clickDelta, origin) {
  const isOpening = isOpeningTurn(clickDelta, origin);
  if (damping === 'rebound') {
    return isOpening ? 'faster' : 'slower';
  }
  return isOpening ? 'softer' : 'firmer';
}
