const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Google's data transport library finds its upload backend through this service's metadata. */
const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, which reads barcodes, has no setting for its usage metrics. This removes the service that their
 * upload depends on. Google does not document the effect, so the privacy page still discloses the metrics.
 */
module.exports = function withoutUsageMetrics(baseConfig) {
  return withAndroidManifest(baseConfig, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== BACKEND_DISCOVERY_SERVICE),
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return config;
  });
};
