import { launchChromium } from './chromium';
import { serveWebBuild } from './webBuild';
import { API_PORT, EXPO_PORT, LOOPBACK_HOST } from '../../../dev/backend/addresses';

export const APP_URL = `http://${LOOPBACK_HOST}:${EXPO_PORT}`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Starts a browser in which APP_URL is the web build, whose app talks to the API at `baseUrl`. */
export async function startAppBrowser(
  baseUrl: string,
  webBuildDirectory: string,
  chromiumArgs: string[] = [],
) {
  const webServer = await serveWebBuild(webBuildDirectory);
  // The dev entry uses fixed ports. Mapping them lets this browser run beside `npm run dev`.
  const hostRules = [
    `MAP ${LOOPBACK_HOST}:${EXPO_PORT} ${LOOPBACK_HOST}:${webServer.port}`,
    `MAP ${LOOPBACK_HOST}:${API_PORT} ${new URL(baseUrl).host}`,
    'MAP * ~NOTFOUND',
  ];
  const browser = await launchChromium([
    `--host-resolver-rules=${hostRules.join(',')}`,
    ...chromiumArgs,
  ]);
  return {
    browser,
    close: async () => {
      await browser.close();
      webServer.stop();
    },
  };
}
