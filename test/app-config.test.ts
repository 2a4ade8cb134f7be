import { execFileSync } from 'node:child_process';

test('the resolved Expo config asks for no permission that the app does not use', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(
    execFileSync(process.execPath, command, { env: { ...process.env, EXPO_OFFLINE: '1' } }),
  )._internal.modResults;
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.entitlements).toEqual({});
});
