const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds; local notifications do not need it.
 * List this plugin before expo-notifications in app.json, because mods run in reverse order.
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];

    return modConfig;
  });
}

module.exports = withoutPushEntitlement;
