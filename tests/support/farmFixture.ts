import type { TestServer } from './servers';
import { createTestFarm, type TestFarm } from './testFarm';

/** Runs one server for the test file, and returns a function that creates a new farm on it. */
export function setUpFarmFactory<Server extends TestServer>(
  startServer: () => Promise<Server>,
): () => Promise<TestFarm<Server>> {
  let server: Server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  return () => createTestFarm(server);
}
