import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { API_PORT, LOOPBACK_HOST } from './backend/addresses';
import { createFakeServices } from './fakes/createFakeServices';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { indexedDbBackend } from './fakes/indexedDbBackend';
import { DevShell } from './panel/DevShell';
import { downloadFile, pickDocument } from './panel/files';

// hostUri is the computer's address as a phone sees it. A browser has none.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;

const services = createFakeServices({
  apiBaseUrl: `http://${apiHost}:${API_PORT}`,
  createWebSocket: (url) => new WebSocket(url),
  storageBackend: 'indexedDB' in globalThis ? indexedDbBackend : AsyncStorage,
  DateTimePicker: FakeDateTimePicker,
});
services.fileGateway.pickFile = pickDocument;
services.fileGateway.onShare(downloadFile);

registerRootComponent(() => <DevShell services={services} />);
