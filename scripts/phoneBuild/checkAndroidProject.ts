import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { PROJECT_ROOT } from '../../dev/backend/projectRoot';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.NFC',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const lockFileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

function findLibraryManifests(): string[] {
  const lockFile = readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8');
  return Object.keys(lockFileSchema.parse(JSON.parse(lockFile)).packages)
    .map((packageDirectory) => path.join(PROJECT_ROOT, packageDirectory, LIBRARY_MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges the app's permissions with those of its npm packages. Maven libraries need Gradle. */
export async function checkAndroidPermissions(projectDirectory: string): Promise<void> {
  const manifestPaths = [path.join(projectDirectory, APP_MANIFEST_PATH), ...findLibraryManifests()];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(declarations.map((declaration) => declaration.$['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

export async function checkAndroidSettings(projectDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(projectDirectory, APP_MANIFEST_PATH));
  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup is not false');
  assert.equal(
    application['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
  assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'portrait');

  const readAndroidFile = (filePath: string) =>
    readFileSync(path.join(projectDirectory, 'android', filePath), 'utf8');
  assert.match(readAndroidFile('gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(
    readAndroidFile('app/src/main/res/values/styles.xml'),
    /name="AppTheme" parent="Theme\.AppCompat\.Light\.NoActionBar"/,
  );
}
