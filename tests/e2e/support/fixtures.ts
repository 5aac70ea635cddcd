import { test as baseTest } from '@playwright/test';

import { startDemoBrowser, type DemoBrowser } from './demoBrowser';
import { WEB_BUILD_DIRECTORY } from './webBuild';
import { startGoServer, type TestServer } from '../../support/servers';

interface Fixtures extends Pick<DemoBrowser, 'openPhone'> {
  server: TestServer;
}

/** Each test gets its own Go server, database and demo farm. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, runTest) => {
    const server = await startGoServer();
    await runTest(server);
    await server.stop();
  },
  openPhone: async ({ server }, runTest) => {
    const browser = await startDemoBrowser(server, WEB_BUILD_DIRECTORY);
    await runTest(browser.openPhone);
    await browser.close();
  },
});
