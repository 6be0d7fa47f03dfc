// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import appManifest from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';

// This registers notifee's background handler, so it stays at module scope:
// Android delivers notification events without mounting a component.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appManifest.name, () => Root);
