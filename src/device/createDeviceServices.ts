import { v4 as createUuid } from 'uuid';

import { appLifecycle } from './appLifecycle';
import { createNetwork } from './createNetwork';
import { createPushGateway } from './createPushGateway';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { fileGateway } from './fileGateway';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { createTagReader } from './nfc/createTagReader';
import { readAppConfig } from './readAppConfig';
import { secureStorage } from './secureStorage';
import { storage } from './storage';
import type { Services } from '../services/Services';
import { systemClock } from '../services/systemClock';

export function createDeviceServices(): Services {
  const { appVersion, apiBaseUrl } = readAppConfig();
  return {
    appLifecycle,
    appVersion,
    clock: systemClock,
    createId: () => createUuid(),
    DateTimePicker,
    fileGateway,
    geolocation,
    haptics,
    network: createNetwork(apiBaseUrl),
    pushGateway: createPushGateway(storage),
    secureStorage,
    storage,
    tagReader: createTagReader(),
  };
}
