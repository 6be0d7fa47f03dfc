import { createAiProvider } from './ai.js';
import { createAppleProvider } from './apple.js';
import { createGoogleProvider } from './google.js';
import { createStravaProvider } from './strava/stravaProvider.js';

/** Builds the clients of the outside services. `strava` and `ai` are undefined when not configured. */
export function createProviders(config) {
  return {
    apple: createAppleProvider(config.apple),
    google: createGoogleProvider(config.google),
    strava: config.strava && createStravaProvider(config.strava),
    ai: config.ai && createAiProvider(config.ai),
  };
}
