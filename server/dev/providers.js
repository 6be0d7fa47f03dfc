import { createProviders } from '../src/providers/createProviders.js';
import { identityStandIn } from './identityStandIn.js';

/** The real Strava and AI clients, with test logins in place of Apple and Google. */
export function createDevelopmentProviders(config) {
  return {
    ...createProviders(config),
    apple: identityStandIn,
    google: identityStandIn,
  };
}
