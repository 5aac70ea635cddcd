import type { TestServer } from './servers';
import { createTestFarm, type TestFarm } from './testFarm';

/** Runs one server for the test file or `describe` block, and returns a getter for it. */
export function setUpServer<Server extends TestServer>(
  startServer: () => Promise<Server>,
): () => Server {
  let server: Server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  return () => server;
}

/** Runs one server for the test file, and returns a function that creates a new farm on it. */
export function setUpFarmFactory<Server extends TestServer>(
  startServer: () => Promise<Server>,
): () => Promise<TestFarm<Server>> {
  const getServer = setUpServer(startServer);
  return () => createTestFarm(getServer());
}
