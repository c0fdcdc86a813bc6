import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

// The QR reader's library reports its use to Google through the backends that this service lists.
const REPORTER = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

const withNoReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== REPORTER);
    const removal = { 'android:name': REPORTER, 'tools:node': 'remove' };
    application.service = [...others, { $: removal }];
    return android;
  });

// Notifications are raised on the device, so signing needs no push capability.
const withNoRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

/** Undoes what libraries set up for their vendors. Listed first, since the first plugin has the last word. */
const withNoVendor: ConfigPlugin = (config) => withNoReports(withNoRemotePush(config));

export default withNoVendor;
