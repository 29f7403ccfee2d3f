import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP = path.join(import.meta.dirname, '..');
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
const IOS_PERMISSIONS = ['NSCamera', 'NSLocalNetwork', 'NSPhotoLibrary'];

// Prebuild rewrites package.json, so it runs on a copy, placed where it still finds the app's packages.
const copy = mkdtempSync(path.join(APP, '.prebuild-'));
const read = (file) => readFileSync(path.join(copy, file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(captures(manifest, granted), ANDROID_PERMISSIONS);
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.doesNotMatch(manifest, /foregroundServiceType/);
  for (const setting of [
    'allowBackup="false"',
    'supportsRtl="true"',
    'usesCleartextTraffic="true"',
    'screenOrientation="unspecified"',
    'windowSoftInputMode="adjustResize"',
  ]) {
    assert.ok(manifest.includes(`android:${setting}`), `The manifest lacks ${setting}`);
  }
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  // These would overrule the language chosen in the app, at every launch.
  assert.doesNotMatch(read('android/app/src/main/res/values/strings.xml'), /ExpoLocalization_\w+RTL/);
  assert.ok(existsSync(path.join(copy, 'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png')));
}

function checkIos() {
  const plist = read('ios/CloudPOS/Info.plist');
  assert.deepEqual(captures(plist, /<key>(\w+)UsageDescription<\/key>/g), IOS_PERMISSIONS);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.doesNotMatch(plist, /UIBackgroundModes|ExpoLocalization_\w+RTL/);
  assert.match(read('ios/CloudPOS.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.match(read('ios/CloudPOS/Supporting/ar.lproj/InfoPlist.strings'), /الكاميرا/);
}

try {
  for (const file of ['package.json', 'app.config.js', 'assets'])
    cpSync(path.join(APP, file), path.join(copy, file), { recursive: true });
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: copy,
      stdio: 'inherit',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  checkAndroid();
  checkIos();
  console.log('The Android and iOS projects have the expected settings and permissions.');
} finally {
  rmSync(copy, { recursive: true });
}
