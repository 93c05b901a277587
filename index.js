// First, because uuid needs the crypto.getRandomValues that it installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDevices } from './src/native';

const devices = createNativeDevices();

function Root() {
  return <App devices={devices} />;
}

AppRegistry.registerComponent(appName, () => Root);
