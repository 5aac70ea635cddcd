import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const FACTORY_PROVIDER_PROTOCOL = 'ExpoReactNativeFactoryProvider';
const CLASS_DECLARATION = 'class AppDelegate: ExpoAppDelegate';
const WINDOW_STARTUP_PATTERN = /#if os\(iOS\).*\s+window = UIWindow[^#]+#endif\n+/;

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
      },
    ],
  },
};

/** Expo's scene delegate creates the window, and takes React Native's factory from AppDelegate. */
function moveStartupToSceneDelegate(source: string): string {
  if (source.includes(FACTORY_PROVIDER_PROTOCOL)) return source;
  if (!source.includes(CLASS_DECLARATION) || !WINDOW_STARTUP_PATTERN.test(source)) {
    throw new Error('AppDelegate.swift does not match the Expo SDK 57 template');
  }
  return source
    .replace(CLASS_DECLARATION, `${CLASS_DECLARATION}, ${FACTORY_PROVIDER_PROTOCOL}`)
    .replace(WINDOW_STARTUP_PATTERN, '');
}

/**
 * An app built with Xcode 27 crashes at launch unless it uses UIKit's scene life cycle. Expo's
 * template uses it from SDK 58.
 */
export const withIosSceneLifecycle: ConfigPlugin = (config) => {
  const configWithManifest = withInfoPlist(config, (infoConfig) => {
    infoConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return infoConfig;
  });
  return withAppDelegate(configWithManifest, (delegateConfig) => {
    const { modResults: appDelegate } = delegateConfig;
    appDelegate.contents = moveStartupToSceneDelegate(appDelegate.contents);
    return delegateConfig;
  });
};
