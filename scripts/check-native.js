// What can be checked of the phone builds with no native SDK: both bundles, and the config plugins.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ANDROID_BUDGET = 6_000_000;

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = fs.mkdtempSync(join(tmpdir(), 'rental-lease-native-'));

const expoWith =
  (settings) =>
  (cwd, ...args) =>
    execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
      cwd,
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    });
const expo = expoWith({ SERVER_URL: 'https://rent.example' });

function exportedBytes(platform) {
  const folder = join(scratch, platform);
  // Hermes has no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(join(root, 'frontend'), 'export', '--platform', platform, '--output-dir', folder, ...flags);
  const entries = fs
    .readdirSync(folder, { recursive: true })
    .map((name) => fs.statSync(join(folder, name)));
  const bytes = entries.filter((entry) => entry.isFile()).reduce((sum, { size }) => sum + size, 0);
  console.log(`${platform} export: ${(bytes / 1e6).toFixed(2)} MB`);
  return bytes;
}

/** On a copy, because prebuild writes native projects and edits package.json. */
function prebuild() {
  const copy = join(scratch, 'frontend');
  fs.cpSync(join(root, 'frontend'), copy, {
    recursive: true,
    filter: (path) => !['.expo', 'android', 'ios'].includes(basename(path)),
  });
  fs.symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
  expo(copy, 'prebuild', '--no-install');
  const read = (path) => fs.readFileSync(join(copy, path), 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="rental-lease"/);
  for (const name of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'DOWNLOAD_WITHOUT_NOTIFICATION'])
    assert.match(manifest, new RegExp(`permission.${name}" tools:node="remove"`));

  const plist = read('ios/RentalLease/Info.plist');
  for (const key of [
    'NSCameraUsageDescription',
    'UIApplicationSceneManifest',
    'BGTaskSchedulerPermittedIdentifiers',
  ])
    assert.ok(plist.includes(`<key>${key}</key>`), `Info.plist lacks ${key}.`);
  assert.match(read('ios/RentalLease/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(read('ios/RentalLease/RentalLease.entitlements'), /aps-environment/);
  console.log('prebuild: both projects generated, with their settings');
}

/** With the command that Gradle and Xcode run for a release. */
function checkServerUrlIsNeeded() {
  const bundle = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--entry-file',
    'index.js',
  ];
  for (const SERVER_URL of ['', 'http://rent.example']) {
    assert.throws(
      () =>
        expoWith({ SERVER_URL })(
          join(root, 'frontend'),
          ...bundle,
          '--bundle-output',
          join(scratch, 'refused.js'),
        ),
      ({ stdout, stderr }) => `${stdout}${stderr}`.includes('A release needs SERVER_URL'),
    );
  }
  console.log('release: refused without an https server');
}

try {
  checkServerUrlIsNeeded();
  assert.ok(exportedBytes('android') <= ANDROID_BUDGET, 'The Android export is over its budget.');
  exportedBytes('ios');
  prebuild();
} finally {
  fs.rmSync(scratch, { recursive: true });
}
