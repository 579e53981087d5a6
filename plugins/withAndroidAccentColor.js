const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

/** Tints Android's own date, time and list dialogs, which default to AppCompat's teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const coloredConfig = withAndroidColorsNight(
    withAndroidColors(config, createColorAction(light)),
    createColorAction(dark),
  );
  return withAndroidStyles(coloredConfig, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
