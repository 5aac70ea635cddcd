import { test as baseTest } from '@playwright/test';

import { startDemoBrowser, type DemoBrowser } from './demoBrowser';
import { WEB_BUILD_DIRECTORY } from './webBuild';
import { startGoServer } from '../../support/servers';

/** Each test gets its own Go server, database and demo farm. */
export const test = baseTest.extend<Pick<DemoBrowser, 'openPhone'>>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  openPhone: async ({}, runTest) => {
    const server = await startGoServer();
    try {
      const browser = await startDemoBrowser(server, WEB_BUILD_DIRECTORY);
      await runTest(browser.openPhone);
      await browser.close();
    } finally {
      await server.stop();
    }
  },
});
