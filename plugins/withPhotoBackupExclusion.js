const { withAppDelegate } = require('expo/config-plugins');

/** src/lib/device/photoStore.ts names this directory too. */
const PHOTO_DIRECTORY_NAME = 'photos';
const CALL_ANCHOR = 'let delegate = ReactNativeDelegate()';
const FUNCTION_CALL = 'excludePhotoDirectoryFromBackup()';

const SWIFT_FUNCTION = `
private func ${FUNCTION_CALL} {
  var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    .appendingPathComponent("${PHOTO_DIRECTORY_NAME}", isDirectory: true)
  var resourceValues = URLResourceValues()
  resourceValues.isExcludedFromBackup = true
  do {
    try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
    try directory.setResourceValues(resourceValues)
  } catch {
    NSLog("Failed to exclude the photo directory from backup: %@", error.localizedDescription)
  }
}
`;

function addBackupExclusion(source) {
  if (source.includes(FUNCTION_CALL)) return source;
  if (!source.includes(CALL_ANCHOR)) {
    throw new Error(`withPhotoBackupExclusion: AppDelegate.swift has no "${CALL_ANCHOR}" line.`);
  }
  return source.replace(CALL_ANCHOR, `${FUNCTION_CALL}\n\n    ${CALL_ANCHOR}`) + SWIFT_FUNCTION;
}

/** Excludes the photo directory from iCloud and computer backups, at each launch. */
module.exports = function withPhotoBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};
