import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins.js';

/** `blockedPermissions` would also cut debug builds off from Metro, so only release loses it. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

/** From Android 12 on, `allowBackup="false"` does not stop a transfer to a new phone. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

const withFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, text] of Object.entries(FILES)) {
        const file = join(mod.modRequest.platformProjectRoot, name);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, text);
      }
      return mod;
    },
  ]);

/** A release build cannot reach the network, and the system does not copy its data. */
const withAndroidOffline: ConfigPlugin = (config) =>
  withAndroidManifest(withFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, { 'android:dataExtractionRules': '@xml/data_extraction_rules' });
    return mod;
  });

export default withAndroidOffline;
