import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins.js';

/** Connecting a scanner changes these, and Android restarts an activity that does not list them. */
const INPUT_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

const withAndroidScannerSupport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const listed = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...listed, ...INPUT_CHANGES])].join('|');
    // Otherwise Android raises its keyboard over the keypad when the app comes back to the front.
    activity['android:windowSoftInputMode'] = 'adjustResize|stateAlwaysHidden';
    return mod;
  });

export default withAndroidScannerSupport;
