import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins'

/** Keeps the records out of iCloud, computer backups, Google's backup and phone-to-phone copies. */
const withoutBackups: ConfigPlugin = (config) =>
  withPlugins(config, [skipIosDatabase, skipIosPreferences, writeAndroidRules, nameAndroidRules])

export default withoutBackups

// expo-sqlite keeps its files here. The mark on a folder covers all that is later put in it.
const MARK_DATABASE_FOLDER = `    var databaseFolder = URL.documentsDirectory.appendingPathComponent("SQLite")
    var leftOutOfBackups = URLResourceValues()
    leftOutOfBackups.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(leftOutOfBackups)`

const skipIosDatabase: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: MARK_DATABASE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-backups',
      comment: '//',
    }).contents
    return mod
  })

const skipIosPreferences: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true
    return mod
  })

const RULES = 'data_extraction_rules'
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

// From Android 12, allowBackup no longer stops the copy to a new phone.
const writeAndroidRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      })
      return mod
    },
  ])

const nameAndroidRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`
    return mod
  })
