const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_PATTERN = /^ {2}override fun onCreate\(savedInstanceState: Bundle\?\) \{$/m;

function createKotlinMembers(privacyUrl) {
  return `  private fun redirectHealthRationale(intent: android.content.Intent) {
    val rationaleActions = setOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (intent.action.orEmpty() in rationaleActions) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthRationale(intent)
    super.onNewIntent(intent)
  }`;
}

/**
 * Health Connect's "privacy policy" link starts the main activity with an intent that has no URL.
 * This turns that intent into a deep link to the privacy page.
 */
module.exports = function withHealthPrivacyLink(baseConfig) {
  return withMainActivity(baseConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes('redirectHealthRationale')) return config;
    if (!ON_CREATE_PATTERN.test(contents)) throw new Error(`MainActivity must match ${ON_CREATE_PATTERN}`);

    const members = createKotlinMembers(`${config.scheme}://privacy`);
    config.modResults.contents = contents.replace(
      ON_CREATE_PATTERN,
      (signature) => `${members}\n\n${signature}\n    redirectHealthRationale(intent)`,
    );
    return config;
  });
};
