import { useStravaUpdates } from '../data/hooks/strava';

/** Keeps imported rides arriving after the rider has left the screen that started the import. */
export function StravaUpdates() {
  useStravaUpdates();
  return null;
}
