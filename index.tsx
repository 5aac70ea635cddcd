// First, because uuid needs crypto.getRandomValues and Hermes lacks it.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
