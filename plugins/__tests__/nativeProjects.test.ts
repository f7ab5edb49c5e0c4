import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { XML } from 'expo/config-plugins';

import { createScratch } from '@/testing/scratch';

import { addBackupExclusion } from '../withIosBackupExclusion';

const scratch = createScratch();
const path = (name) => join(scratch.folder, name);
const text = (name) => readFileSync(path(name), 'utf8');
const xml = (name) => XML.parseXMLAsync(text(`android/app/src/${name}`));

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(name, path(name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), path('node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch.folder,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 180_000);
afterAll(scratch.remove);

/** What the manifest merger leaves, given manifests from the lowest priority to the highest. */
async function permissions(...manifests) {
  const granted = new Set();
  for (const source of manifests) {
    for (const { $ } of (await XML.parseXMLAsync(source)).manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') granted.delete(name);
      else granted.add(name);
    }
  }
  return [...granted].sort();
}

function manifestsOf(buildType) {
  const libraries = Object.keys(JSON.parse(text('package.json')).dependencies).flatMap((name) => {
    try {
      return [text(`node_modules/${name}/android/src/main/AndroidManifest.xml`)];
    } catch {
      return [];
    }
  });
  const own = ['main', buildType].map((set) => text(`android/app/src/${set}/AndroidManifest.xml`));
  return [...libraries, ...own];
}

describe('Android', () => {
  test('a release build may only use the camera and vibrate', async () => {
    expect(await permissions(...manifestsOf('release'))).toEqual(['CAMERA', 'VIBRATE']);
  });

  test('a debug build still reaches Metro', async () => {
    expect(await permissions(...manifestsOf('debug'))).toContain('INTERNET');
  });

  test('backup, device transfer and updates are off', async () => {
    const [application] = (await xml('main/AndroidManifest.xml')).manifest.application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    const rules = (await xml('main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(Object.keys(rules[route][0])).toEqual(['exclude']);
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(rules[route][0].exclude).toContainEqual({ $: { domain, path: '.' } });
      }
    }
  });

  test('connecting a scanner does not restart the activity', async () => {
    const [activity] = (await xml('main/AndroidManifest.xml')).manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation', 'orientation']),
    );
  });

  test('the system keyboard stays down on coming back to the app', async () => {
    const [activity] = (await xml('main/AndroidManifest.xml')).manifest.application[0].activity;
    expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize|stateAlwaysHidden');
  });

  test('scanning stays on', () => {
    expect(text('android/gradle.properties')).not.toContain('barcode-scanner-enabled');
  });
});

describe('iOS', () => {
  test('the database folder is excluded from backup before the app starts', () => {
    const swift = text('ios/Stocktake/AppDelegate.swift');
    expect(swift).toMatch(
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*reactNativeFactory = factory/s,
    );
    expect(addBackupExclusion(swift)).toBe(swift);
  });

  test('React Native starts from a scene, as iOS 27 requires', () => {
    const swift = text('ios/Stocktake/AppDelegate.swift');
    expect(swift).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(swift).not.toContain('startReactNative');
    expect(text('ios/Stocktake/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
    );
  });

  test('the app declares each kind of API that expo-file-system would', () => {
    const kinds = (name) => text(name).match(/NSPrivacyAccessedAPICategory\w+/g);
    expect(kinds('ios/Stocktake/PrivacyInfo.xcprivacy')).toEqual(
      expect.arrayContaining(kinds('node_modules/expo-file-system/ios/PrivacyInfo.xcprivacy')),
    );
  });

  test('screens set the status bar', () => {
    expect(text('ios/Stocktake/Info.plist')).toMatch(/StatusBarAppearance<\/key>\s*<true\/>/);
  });

  test('ZXing is left out', () => {
    const properties = JSON.parse(text('ios/Podfile.properties.json'));
    expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test('that folder is the one expo-sqlite uses', () => {
    expect(text('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('a changed template stops the build', () => {
    expect(() => addBackupExclusion('@main struct App {}')).toThrow('would be backed up');
  });

  test('the camera is the only usage string, and files are not shared', () => {
    const plist = text('ios/Stocktake/Info.plist');
    expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
    expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(plist).not.toContain('UIFileSharingEnabled');
  });
});
