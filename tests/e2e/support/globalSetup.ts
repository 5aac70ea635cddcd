import { exportWebBuild, WEB_BUILD_DIRECTORY } from './webBuild';
import prepareGoServer from '../../support/globalSetup';

export default async function prepareBuilds(): Promise<void> {
  await prepareGoServer();
  exportWebBuild(WEB_BUILD_DIRECTORY);
}
