import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native';
import { setBackgroundEventHandler } from './src/native/notifications';
import { createStores } from './src/stores';

const services = createNativeServices();
const stores = createStores(services);
stores.startup.startApp();
setBackgroundEventHandler(stores.notification.handleEvent);

function Root() {
  return <App services={services} stores={stores} />;
}

AppRegistry.registerComponent(appName, () => Root);
