import { withPodfileProperties, type ConfigPlugin } from 'expo/config-plugins.js';

/**
 * Leaves ZXing out, so that iOS reads Code 39 itself, with bounds, and no PDF417 or Codabar reader
 * runs. expo-camera's own option would turn Android's scanning off too. Its plugin deletes this
 * property, and plugins run last to first, so this one must be listed before it.
 */
const withIosSystemDecoder: ConfigPlugin = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['expo.camera.barcode-scanner-enabled'] = 'false';
    return mod;
  });

export default withIosSystemDecoder;
