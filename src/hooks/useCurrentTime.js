import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in epoch milliseconds, updated every minute and when the app returns to the foreground. */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return nowMs;
}
