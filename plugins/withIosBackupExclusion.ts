import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins.js';

const LAUNCH = /didFinishLaunchingWithOptions launchOptions: [^\n]*\n\s*\) -> Bool \{\n/;

/** Runs before React Native starts, so the folder is excluded before the database exists. */
const EXCLUDE_FOLDER = `    // Counts stay on the device: keep expo-sqlite's folder out of backups.
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var folder = documents.appendingPathComponent("SQLite", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

export function addBackupExclusion(appDelegate: string): string {
  if (appDelegate.includes(EXCLUDE_FOLDER)) return appDelegate;
  if (!LAUNCH.test(appDelegate)) {
    throw new Error(
      'The launch method was not found in AppDelegate.swift, so the database would be backed up. ' +
        'Update plugins/withIosBackupExclusion.ts for the new template.',
    );
  }
  return appDelegate.replace(LAUNCH, (launch) => launch + EXCLUDE_FOLDER);
}

const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = addBackupExclusion(mod.modResults.contents);
    return mod;
  });

export default withIosBackupExclusion;
