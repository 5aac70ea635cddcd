import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/** Keeps Android's date and time dialogs light in dark mode, and tints them with `primaryColor`. */
export const withAndroidLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const appThemeGroup = AndroidConfig.Styles.getAppThemeGroup();
    const appTheme = AndroidConfig.Styles.getStyleParent(stylesConfig.modResults, appThemeGroup);
    if (!appTheme) throw new Error(`styles.xml has no style named ${appThemeGroup.name}`);
    appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: appThemeGroup,
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
