const { withAppDelegate } = require("expo/config-plugins");

const LAUNCHED =
  "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

const EXCLUSION = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentValues = URLResourceValues()
    documentValues.isExcludedFromBackup = true
    try? documents.setResourceValues(documentValues)

    `;

/** Keeps the app's files, recordings above all, out of iCloud backups. expo-file-system cannot. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUSION)) return mod;
    if (!contents.includes(LAUNCHED)) {
      throw new Error("AppDelegate has no place for the backup exclusion");
    }
    mod.modResults.contents = contents.replace(LAUNCHED, EXCLUSION + LAUNCHED);
    return mod;
  });
