import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template.
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SWIFT = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/**
 * iOS backs up `Documents/SQLite`, where expo-sqlite keeps its databases. This excludes the directory
 * at each launch, before JavaScript starts. Prebuild fails if the template loses `LAUNCH_ANCHOR`.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'backup-exclusion',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
