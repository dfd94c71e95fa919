import { execFileSync } from 'node:child_process';

function introspectConfig(allowInternet) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        SEEDLET_ALLOW_INTERNET: allowInternet,
      },
    },
  );
  return JSON.parse(output);
}

function listPermissions({ _internal }, isRemoved) {
  return _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

const config = introspectConfig('');
const { android, ios } = config._internal.modResults;

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'Android removes %s',
  (permission) => {
    expect(listPermissions(config, true)).toContain(permission);
  },
);

test('Android requests only what the reminder, haptics and child view need', () => {
  expect(listPermissions(config, false).sort()).toEqual([
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('the development variable allows INTERNET', () => {
  expect(listPermissions(introspectConfig('1'), false)).toContain('INTERNET');
});

test('Android backup is off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('AsyncStorage may grow to 512 MB on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS has no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('the iOS privacy manifest collects nothing', () => {
  expect(config.ios.privacyManifests).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});
