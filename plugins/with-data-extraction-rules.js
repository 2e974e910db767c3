const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE = 'data_extraction_rules';
/** Excluding `root` does not exclude the other domains. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createExclusions(section) {
  const lines = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [`  <${section}>`, ...lines, `  </${section}>`].join('\n');
}

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${createExclusions('cloud-backup')}
${createExclusions('device-transfer')}
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer. These rules do. */
module.exports = function withDataExtractionRules(baseConfig) {
  const configWithManifest = withAndroidManifest(baseConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return config;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    (config) => {
      const directory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      writeFileSync(join(directory, `${RULES_RESOURCE}.xml`), RULES_XML);
      return config;
    },
  ]);
};
