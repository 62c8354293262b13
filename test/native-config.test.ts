import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

// The files that `expo prebuild` would write, after every config plugin has run.
const { ios, android } = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
)._internal.modResults;
const [application] = android.manifest.manifest.application;

it('has no entitlement for remote push on iOS', () => {
  expect(ios.entitlements).toEqual({});
});

it('explains exactly the iOS permissions that the app uses', () => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(permissionKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('opts out of the services of Google and Expo on Android', () => {
  const metaData = application['meta-data'].map(({ $ }: ManifestElement) => [$['android:name'], $['android:value']]);

  expect(Object.fromEntries(metaData)).toMatchObject({
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
    'android.webkit.WebView.MetricsOptOut': 'true',
    'expo.modules.updates.ENABLED': 'false',
    firebase_messaging_auto_init_enabled: 'false',
  });
});

it("keeps the app's data out of Android backups", () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

it('is not mirrored for a right-to-left language on Android', () => {
  expect(application.$['android:supportsRtl']).toBe('false');
});
