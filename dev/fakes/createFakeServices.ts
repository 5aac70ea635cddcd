import { v4 as createUuid } from 'uuid';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeFileGateway } from './FakeFileGateway';
import { FakeGeolocationProvider } from './FakeGeolocationProvider';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetwork } from './FakeNetwork';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeTagReader } from './FakeTagReader';
import type { StorageBackend } from './StorageBackend';
import { version } from '../../package.json';
import type { DateTimePicker } from '../../src/services/DateTimePicker';
import type { Services } from '../../src/services/Services';

interface FakeServicesOptions {
  apiBaseUrl: string;
  createWebSocket: (url: string) => WebSocket;
  storageBackend: StorageBackend;
  /** Passed in, so that this module loads without React Native. */
  DateTimePicker: DateTimePicker;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(options: FakeServicesOptions) {
  const clock = new FakeClock();
  return {
    appLifecycle: new FakeAppLifecycle(),
    appVersion: version,
    clock,
    createId: () => createUuid(),
    DateTimePicker: options.DateTimePicker,
    fileGateway: new FakeFileGateway(),
    geolocation: new FakeGeolocationProvider(),
    haptics: new FakeHaptics(),
    network: new FakeNetwork(options.apiBaseUrl, options.createWebSocket),
    pushGateway: new FakePushGateway(clock),
    secureStorage: new FakeSecureStorage(options.storageBackend),
    storage: new FakeKeyValueStorage(options.storageBackend),
    tagReader: new FakeTagReader(),
  } satisfies Services;
}
