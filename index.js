// Installs the URL and TextDecoder globals, which Hermes lacks.
import 'expo';
// uuid and the door code cipher need crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { runBackgroundFetch } from './src/redux/notificationThunks';
import { createAppStore } from './src/redux/store';
import { registerBackgroundFetch } from './src/services/backgroundFetch';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();
const store = createAppStore(services);

function Root() {
  return <App services={services} store={store} />;
}

registerBackgroundFetch(() => store.dispatch(runBackgroundFetch()));
AppRegistry.registerComponent(appName, () => Root);
