// What can be checked of the phone builds with no native SDK: both bundles, and the config plugins.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ANDROID_BUDGET = 6_500_000;

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = fs.mkdtempSync(join(tmpdir(), 'rental-lease-native-'));

const expo = (cwd, ...args) =>
  execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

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
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  assert.match(read('ios/RentalLease/Info.plist'), /NSCameraUsageDescription/);
  console.log('prebuild: both projects generated');
}

try {
  assert.ok(exportedBytes('android') <= ANDROID_BUDGET, 'The Android export is over its budget.');
  exportedBytes('ios');
  prebuild();
} finally {
  fs.rmSync(scratch, { recursive: true });
}
