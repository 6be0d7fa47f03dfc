import { calculateBalance } from '../../domain/balance';
import { useBikeCharts } from './catalog';
import { useFactorySuggestions } from './factorySuggestions';
import { useProfile } from './records';

/** Returns `calculateBalance` for the rider's style and the bike's charts. */
export function useBalance(bike, setup) {
  const { style } = useProfile();
  const charts = useBikeCharts(bike);
  const factorySuggestions = useFactorySuggestions(bike);
  return calculateBalance({ setup, bike, style, factorySuggestions, charts });
}
