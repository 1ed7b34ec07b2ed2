const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local alerts do
 * not need. List this plugin first: the first one listed runs last.
 */
module.exports = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
