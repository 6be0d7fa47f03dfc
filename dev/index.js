// Entry point of debug builds: the real adapters, the dev server and test logins.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry, TurboModuleRegistry } from 'react-native';

import appManifest from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/platform/createNativeServices';
import { createTestIdentity } from './standIns/testIdentity';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the host from which Metro served this bundle. */
function getDevServerUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
}

const services = {
  ...createNativeServices({
    API_URL: getDevServerUrl(),
    SUPPORT_EMAIL: 'support@example.com',
    GOOGLE_WEB_CLIENT_ID: 'development',
  }),
  identity: createTestIdentity(),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appManifest.name, () => Root);
