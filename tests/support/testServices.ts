import NodeWebSocket from 'ws';

import type { TestServer } from './servers';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { MemoryBackend, type StorageBackend } from '../../dev/fakes/StorageBackend';

/** One phone's fakes, connected to `server`. It loads without React Native, so it has no date picker. */
export function createTestServices(
  server: Pick<TestServer, 'baseUrl'>,
  storageBackend: StorageBackend = new MemoryBackend(),
): FakeServices {
  return createFakeServices({
    apiBaseUrl: server.baseUrl,
    // Node 20 has no global WebSocket. `ws` implements the members that the app uses.
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    storageBackend,
    DateTimePicker: () => null,
  });
}
