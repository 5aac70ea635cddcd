import type { BrowserContextOptions, Page } from '@playwright/test';

import { launchChromium } from './chromium';
import { pressPanelButton } from './devPanel';
import { serveWebBuild } from './webBuild';
import { API_PORT, EXPO_PORT, LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { seedDemoFarm } from '../../../dev/seed/seedDemoFarm';
import { ROLE_LABELS } from '../../../src/domain/labels';
import type { Role } from '../../../src/generated/zod.gen';
import type { TestServer } from '../../support/servers';

export interface DemoBrowser {
  /** Opens the dev entry at phone size with its own storage. With a role, it waits for Home. */
  openPhone: (role?: Role, options?: BrowserContextOptions) => Promise<Page>;
  close: () => Promise<void>;
}

/** Seeds `server` with the demo farm, and starts a browser whose app talks to it. */
export async function startDemoBrowser(
  server: TestServer,
  webBuildDirectory: string,
): Promise<DemoBrowser> {
  await seedDemoFarm(server);
  const webServer = await serveWebBuild(webBuildDirectory);
  // The dev entry uses fixed ports. Mapping them lets the tests run beside `npm run dev`.
  const hostRules = [
    `MAP ${LOOPBACK_HOST}:${EXPO_PORT} ${LOOPBACK_HOST}:${webServer.port}`,
    `MAP ${LOOPBACK_HOST}:${API_PORT} ${new URL(server.baseUrl).host}`,
    'MAP * ~NOTFOUND',
  ];
  const browser = await launchChromium([`--host-resolver-rules=${hostRules.join(',')}`]);

  return {
    openPhone: async (role, options) => {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
      await page.goto(`http://${LOOPBACK_HOST}:${EXPO_PORT}`);
      if (role) {
        await pressPanelButton(page, ROLE_LABELS[role]);
        await page.getByRole('tab', { name: 'Home' }).waitFor();
      }
      return page;
    },
    close: async () => {
      await browser.close();
      webServer.stop();
    },
  };
}
