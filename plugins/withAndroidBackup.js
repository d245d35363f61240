/* global __dirname */
const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'backupRules');

async function copyRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.cp(RULES_DIRECTORY, outputDirectory, { recursive: true });
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Limits Android's system backup to the expo-sqlite directory and AsyncStorage's database.
 * Shared preferences stay out: they hold SecureStore's values, which another installation cannot
 * decrypt.
 */
module.exports = function withAndroidBackup(config) {
  const configWithFiles = withDangerousMod(config, ['android', copyRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
