const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds it, but local notifications need no entitlement. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds it, but expo-background-task uses only the `processing` mode. */
function removeFetchMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

module.exports = function withoutUnusedIosCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
};
