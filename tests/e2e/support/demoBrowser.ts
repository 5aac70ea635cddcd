import type { BrowserContextOptions, Page } from '@playwright/test';

import { APP_URL, PHONE_VIEWPORT, startAppBrowser } from './appBrowser';
import { pressPanelButton } from './devPanel';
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
  const { browser, close } = await startAppBrowser(server.baseUrl, webBuildDirectory);

  return {
    openPhone: async (role, options) => {
      const page = await browser.newPage({ viewport: PHONE_VIEWPORT, ...options });
      await page.goto(APP_URL);
      if (role) {
        await pressPanelButton(page, ROLE_LABELS[role]);
        await page.getByRole('tab', { name: 'Home' }).waitFor();
      }
      return page;
    },
    close,
  };
}
