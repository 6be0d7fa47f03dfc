import { Platform } from 'react-native';

import packageManifest from '../../package.json';

/** Builds the app's configuration from the variables of .env, and throws if one is missing. */
export function parseConfig(environment) {
  function getRequiredVariable(name) {
    const value = environment[name]?.trim();
    if (!value) {
      throw new Error(`${name} is not set. Add it to .env and rebuild.`);
    }
    return value;
  }

  return {
    apiUrl: getRequiredVariable('API_URL').replace(/\/+$/, ''),
    appVersion: packageManifest.version,
    supportEmail: getRequiredVariable('SUPPORT_EMAIL'),
    googleWebClientId:
      Platform.OS === 'android'
        ? getRequiredVariable('GOOGLE_WEB_CLIENT_ID')
        : null,
  };
}
