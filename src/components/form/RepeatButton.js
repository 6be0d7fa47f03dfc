import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from '../IconButton';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** An IconButton that repeats `onPress` while it is held. */
export function RepeatButton({ onPress, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      background="surfaceMuted"
      delayLongPress={HOLD_DELAY_MS}
      onPress={onPress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}
