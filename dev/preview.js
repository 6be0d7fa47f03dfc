import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createPreviewServices } from './standIns/createPreviewServices';

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services: createPreviewServices() },
  rootTag: document.getElementById('root'),
});
