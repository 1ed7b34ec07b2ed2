const path = require('node:path');
const { BaseMods, XML } = require('expo/config-plugins');

/** A debug build needs these for Metro and its error overlay. */
const DEBUG_ONLY = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools'
  },
  'uses-permission': DEBUG_ONLY.map(name => ({
    $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' }
  }))
};

/**
 * Writes the manifest that Android merges into release builds only. It is a mod
 * of its own, so that `expo config --type introspect` shows it.
 */
module.exports = config =>
  BaseMods.withGeneratedBaseMods(config, {
    platform: 'android',
    saveToInternal: true,
    skipEmptyMod: false,
    providers: {
      releaseManifest: BaseMods.provider({
        isIntrospective: true,
        getFilePath: ({ modRequest }) =>
          path.join(
            modRequest.platformProjectRoot,
            'app/src/release/AndroidManifest.xml'
          ),
        read: async () => ({ manifest }),
        async write(file, { modRequest, modResults }) {
          if (modRequest.introspect) return;
          await XML.writeXMLAsync({ path: file, xml: modResults });
        }
      })
    }
  });
