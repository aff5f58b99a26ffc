import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes what other plugins add without an option. Apply it first: the first mod runs last. */
export const withoutUnusedIosEntries: ConfigPlugin = (config) => {
  const withoutBackgroundFetch = withInfoPlist(config, (mod) => {
    // Added by expo-task-manager.
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

  return withEntitlementsPlist(withoutBackgroundFetch, (mod) => {
    // Added by expo-notifications. Local notifications need no push entitlement.
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
