const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function setColorResource(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
  return config;
}

function setThemeAttribute(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colors Android's date and time dialogs and its text selection, which are teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => setColorResource(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => setColorResource(modConfig, dark));
  return withAndroidStyles(config, setThemeAttribute);
};
