// Generates the native projects in a temporary directory and checks their privacy settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

const PROJECT_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const ANDROID_SOURCE = 'android/app/src/main';
const IOS_SOURCE = 'ios/Sixleaf';

/** docs/privacy.md gives the reason for each. */
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_MENSTRUATION',
  'health.READ_SLEEP',
].map((name) => `android.permission.${name}`);

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

function runCommand(projectDirectory: string, parameters: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', parameters, { cwd: projectDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

function generateProjects(projectDirectory: string): void {
  for (const name of PROJECT_INPUTS) cpSync(name, join(projectDirectory, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not available here. */
async function listLibraryPermissions(): Promise<string[]> {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object };
  const permissions: string[] = [];
  for (const packagePath of Object.keys(packages)) {
    const manifestPath = join(packagePath, 'android/src/main/AndroidManifest.xml');
    if (!existsSync(manifestPath)) continue;
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    permissions.push(
      ...AndroidConfig.Permissions.getPermissions({ manifest } as AndroidConfig.Manifest.AndroidManifest),
    );
  }
  return permissions;
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const manifestPath = join(projectDirectory, ANDROID_SOURCE, 'AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');

  const metricsService = application.service?.find(({ $ }) =>
    $['android:name'].endsWith('.TransportBackendDiscovery'),
  );
  assert.equal(metricsService?.$['tools:node'], 'remove', 'the usage metrics service must be removed');

  const permissions = new Set(await listLibraryPermissions());
  for (const { $ } of document.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    else permissions.add($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), ANDROID_PERMISSIONS);
}

function checkAndroidSources(projectDirectory: string): void {
  const readSource = (path: string): string =>
    readFileSync(join(projectDirectory, ANDROID_SOURCE, path), 'utf8');
  const rules = readSource('res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'));
  }
  assert.match(readSource('java/app/sixleaf/diary/MainActivity.kt'), /sixleaf:\/\/privacy/);
}

function checkIosProject(projectDirectory: string): void {
  // @expo/plist returns objects without a prototype, which strict equality would reject.
  const readPlist = (name: string): Record<string, unknown> =>
    structuredClone(plist.parse(readFileSync(join(projectDirectory, IOS_SOURCE, name), 'utf8')));

  const info = readPlist('Info.plist');
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    IOS_USAGE_KEYS,
  );
  for (const key of IOS_USAGE_KEYS)
    assert.match(String(info[key]), /Sixleaf/, `${key} must not be a default`);
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  for (const key of ['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace']) {
    assert.ok(!info[key], `Info.plist must not set ${key}`);
  }

  assert.deepEqual(readPlist('Sixleaf.entitlements'), { 'com.apple.developer.healthkit': true });

  const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.notDeepEqual(privacyManifest.NSPrivacyAccessedAPITypes, []);

  const linkedModules = runCommand(projectDirectory, [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  assert.ok(linkedModules.includes('PrivateStorageModule'), 'the backup exclusion module must be linked');
}

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'sixleaf-prebuild-'));
  try {
    generateProjects(projectDirectory);
    await checkAndroidManifest(projectDirectory);
    checkAndroidSources(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('The Android and iOS projects have the expected privacy settings.');
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

void checkNativeConfig();
