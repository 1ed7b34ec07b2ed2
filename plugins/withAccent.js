const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins
} = require('expo/config-plugins');

const name = 'colorAccent';

const setColor = value => mod => ({
  ...mod,
  modResults: Colors.assignColorValue(mod.modResults, { name, value })
});

const addToTheme = mod => ({
  ...mod,
  modResults: Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`
  })
});

/**
 * Colours Android's date dialogs and text handles. The date picker's own plugin
 * would keep its dialogs light in dark mode.
 */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, setColor(light)],
    [withAndroidColorsNight, setColor(dark)],
    [withAndroidStyles, addToTheme]
  ]);
