import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createDeviceServices} from '../src/platform/createDeviceServices';
import {createFakeBilling} from './fakes/billing';
import {createFakeCloud} from './fakes/cloud';
import {createFakeSyncTransport} from './fakes/syncTransport';

const deviceServices = createDeviceServices();
const {clock} = deviceServices;
const services = {
  ...deviceServices,
  billing: createFakeBilling({clock}),
  syncTransport: createFakeSyncTransport(createFakeCloud({clock})),
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
