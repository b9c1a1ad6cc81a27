import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 180_000;

let buildDirectory;
let manifest;
let iosConfig;

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: buildDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(buildDirectory, relativePath), 'utf8');
}

function listNames(elements = []) {
  return elements.map(({ $ }) =>
    $['android:name'].replace(/^android\.(permission|hardware)\./, '')
  );
}

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** The permissions that Gradle merges in from the app's direct dependencies and its own modules. */
async function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readGeneratedFile('package.json'));
  const libraryDirectories = [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...fs.readdirSync(path.join(PROJECT_ROOT, 'modules')).map(name => `modules/${name}`),
  ];
  const manifestPaths = libraryDirectories
    .map(directory => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(
      file => fs.existsSync(file) && fs.readFileSync(file, 'utf8').includes('<uses-permission')
    );
  const manifests = await Promise.all(manifestPaths.map(readManifest));
  return manifests.flatMap(libraryManifest => listNames(libraryManifest['uses-permission']));
}

// Prebuild runs on a copy, so that it leaves the developer's own native projects alone.
beforeAll(async () => {
  buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'probewise-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(buildDirectory, name), { recursive: true });
  }
  for (const name of ['node_modules', 'modules']) {
    fs.symlinkSync(path.join(PROJECT_ROOT, name), path.join(buildDirectory, name), 'junction');
  }
  runExpo('prebuild', '--no-install');
  manifest = await readManifest(
    path.join(buildDirectory, 'android/app/src/main/AndroidManifest.xml')
  );
  iosConfig = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults
    .ios;
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(buildDirectory, { recursive: true, force: true }));

describe('Android', () => {
  it('ends up with exactly the permissions that the app uses', async () => {
    const declarations = manifest['uses-permission'];
    const removedNames = listNames(declarations.filter(({ $ }) => $['tools:node'] === 'remove'));
    const names = new Set([...listNames(declarations), ...(await listLibraryPermissions())]);

    expect([...names].filter(name => !removedNames.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'UWB_RANGING',
      'VIBRATE',
    ]);
  });

  it('removes the second declaration of each location permission', () => {
    const removals = manifest['uses-permission-sdk-23'].filter(
      ({ $ }) => $['tools:node'] === 'remove'
    );

    expect(listNames(removals)).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']);
  });

  it('requires no hardware feature', () => {
    expect(manifest['uses-feature'].filter(({ $ }) => $['android:required'] !== 'false')).toEqual(
      []
    );
  });

  it('lists each feature that its permissions imply', () => {
    expect(listNames(manifest['uses-feature'])).toEqual(
      expect.arrayContaining([
        'bluetooth',
        'camera',
        'camera.autofocus',
        'location',
        'location.gps',
        'location.network',
        'microphone',
        'wifi',
      ])
    );
  });

  it('opens for a station in accessory and in host mode', () => {
    const activity = manifest.application[0].activity[0];
    const actions = ['usb.action.USB_ACCESSORY_ATTACHED', 'usb.action.USB_DEVICE_ATTACHED'];

    expect(activity['intent-filter'].map(filter => listNames(filter.action))).toContainEqual(
      actions
    );
    expect(listNames(activity['meta-data'])).toEqual(actions);
  });

  it('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('excludes the database from device transfer', () => {
    const resource = manifest.application[0].$['android:dataExtractionRules'].slice(1);

    expect(readGeneratedFile(`android/app/src/main/res/${resource}.xml`)).toMatch(
      /<device-transfer>.*<exclude domain="database"/s
    );
  });

  it('raises the AsyncStorage limit to 256 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m
    );
  });

  it('disables the barcode scanner, which links ML Kit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false'
    );
  });

  it('bundles the tones as raw resources', () => {
    expect(fs.readdirSync(path.join(buildDirectory, 'android/app/src/main/res/raw'))).toEqual(
      fs.readdirSync(path.join(PROJECT_ROOT, 'assets/tones'))
    );
  });
});

describe('iOS', () => {
  it('has its own purpose text for exactly the permissions that the app uses', () => {
    // expo-dev-client adds the local network text, and strips it from release builds.
    const purposes = Object.entries(iosConfig.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
    );
    const expectedText = expect.stringMatching(/^Probewise /);

    expect(Object.fromEntries(purposes)).toEqual({
      NFCReaderUsageDescription: expectedText,
      NSBluetoothAlwaysUsageDescription: expectedText,
      NSCameraUsageDescription: expectedText,
      NSFaceIDUsageDescription: expectedText,
      NSLocationWhenInUseUsageDescription: expectedText,
      NSMicrophoneUsageDescription: expectedText,
      NSMotionUsageDescription: expectedText,
      NSNearbyInteractionUsageDescription: expectedText,
    });
  });

  it('adopts the scene life cycle', () => {
    expect(iosConfig.infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  it('stays out of the compatibility mode that hides the size of an iPad window', () => {
    expect(iosConfig.infoPlist.UIRequiresFullScreen).toBe(false);
    expect(iosConfig.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('declares no background mode', () => {
    expect(iosConfig.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('requires no capability beyond the processor', () => {
    expect(iosConfig.infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  it('has the NFC entitlement without NDEF', () => {
    expect(iosConfig.entitlements).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  });

  it('bundles the tones as resources', () => {
    expect(readGeneratedFile('ios/Probewise.xcodeproj/project.pbxproj')).toContain(
      'tone_both.wav in Resources'
    );
  });
});
