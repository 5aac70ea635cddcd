import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

const EXPECTED_ENTITLEMENTS = {
  // Xcode changes this to `production` when it exports an archive for distribution.
  'aps-environment': 'development',
  'com.apple.developer.nfc.readersession.formats': ['TAG'],
};

const EXPECTED_USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function readIosFile(projectDirectory: string, fileName: string): string {
  return readFileSync(path.join(projectDirectory, 'ios/Netloft', fileName), 'utf8');
}

function readPropertyList(projectDirectory: string, fileName: string): Record<string, unknown> {
  return z.looseObject({}).parse(plist.parse(readIosFile(projectDirectory, fileName)));
}

export function checkIosPermissions(projectDirectory: string): void {
  assert.deepEqual(
    readPropertyList(projectDirectory, 'Netloft.entitlements'),
    EXPECTED_ENTITLEMENTS,
  );

  const info = readPropertyList(projectDirectory, 'Info.plist');
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  // No library's default sentence starts with the app's name.
  for (const key of usageKeys) assert.match(String(info[key]), /^Netloft .+\.$/);
  assert.ok(!('UIBackgroundModes' in info), 'Info.plist has UIBackgroundModes');
}

function checkSceneLifecycle(projectDirectory: string): void {
  assert.match(
    readIosFile(projectDirectory, 'Info.plist'),
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const appDelegate = readIosFile(projectDirectory, 'AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

export function checkIosSettings(projectDirectory: string): void {
  const info = readPropertyList(projectDirectory, 'Info.plist');
  assert.equal(info.UIUserInterfaceStyle, 'Light');
  assert.equal(info.UIStatusBarStyle, 'UIStatusBarStyleLightContent');
  assert.ok(
    info.RCTAsyncStorageExcludeFromBackup !== false,
    'Info.plist sets RCTAsyncStorageExcludeFromBackup to false',
  );
  checkSceneLifecycle(projectDirectory);
}
