import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidPermissions, checkAndroidSettings } from './phoneBuild/checkAndroidProject';
import { checkDevelopmentAddress, checkReleaseAddress } from './phoneBuild/checkApiAddress';
import { checkBundle } from './phoneBuild/checkBundle';
import { checkIosPermissions, checkIosSettings } from './phoneBuild/checkIosProject';
import { generateNativeProjects } from './phoneBuild/generateNativeProjects';
import { reportFatalError } from '../dev/backend/SetupError';

async function runCheck(description: string, check: () => void | Promise<void>): Promise<void> {
  try {
    await check();
    console.log(`PASS ${description}`);
  } catch (error) {
    console.error(`FAIL ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}

async function checkPhoneBuild(): Promise<void> {
  await runCheck('A release requires an https address', checkReleaseAddress);
  await runCheck('A development build allows http or no address', checkDevelopmentAddress);

  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'netloft-prebuild-'));
  await runCheck('Prebuild succeeds', () => generateNativeProjects(projectDirectory));
  await runCheck('iOS entitlements and permissions', () => checkIosPermissions(projectDirectory));
  await runCheck('iOS appearance and backup', () => checkIosSettings(projectDirectory));
  await runCheck('Android permissions', () => checkAndroidPermissions(projectDirectory));
  await runCheck('Android appearance, backup and storage', () =>
    checkAndroidSettings(projectDirectory),
  );
  rmSync(projectDirectory, { recursive: true });

  await runCheck('The iOS bundle holds only production code', () => checkBundle('ios'));
  await runCheck('The Android bundle holds only production code', () => checkBundle('android'));
}

checkPhoneBuild().catch(reportFatalError);
