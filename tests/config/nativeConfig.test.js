/** What app.config.js and its plugins write to the native projects. */
import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from '../../dev/environment';

let android;
let ios;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, env, encoding: 'utf8' });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

const getPermissions = () => android.manifest.manifest['uses-permission'].map(({ $ }) => $);

// The libraries' own manifests add the camera, notification and network-state permissions at build time.
test('the Android manifest asks only for what the app uses', () => {
  const requestedPermissions = getPermissions()
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => [permission['android:name'], permission['android:maxSdkVersion']]);

  expect(requestedPermissions.sort()).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION', undefined],
    ['android.permission.ACCESS_FINE_LOCATION', undefined],
    ['android.permission.INTERNET', undefined],
    ['android.permission.VIBRATE', undefined],
    ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
  ]);
});

test('Android backups are off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('AsyncStorage may hold 200 MB on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('iOS prompts only for the camera and for location while in use, and says why', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(prompts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('equipment'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('visit'),
  });
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});
