import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { FileGateway } from './FileGateway';
import type { GeolocationProvider } from './GeolocationProvider';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Network } from './Network';
import type { PushGateway } from './PushGateway';
import type { SecureStorage } from './SecureStorage';
import type { TagReader } from './TagReader';

/** Everything that the app needs from outside. An entry point builds it and passes it to App. */
export interface Services {
  appLifecycle: AppLifecycle;
  appVersion: string;
  clock: Clock;
  /** Returns a lower-case version 4 UUID. */
  createId: () => string;
  DateTimePicker: DateTimePicker;
  fileGateway: FileGateway;
  geolocation: GeolocationProvider;
  haptics: Haptics;
  network: Network;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  tagReader: TagReader;
}
