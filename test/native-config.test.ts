import { describe, expect, it } from 'vitest';

import { runExpo } from '../scripts/expo-cli';

const { android, ios } = JSON.parse(runExpo('.', ['config', '--type', 'introspect', '--json']))
  ._internal.modResults;

describe('the Android manifest', () => {
  const { manifest } = android.manifest;

  it('requests only the expected permissions', () => {
    const permissions = manifest['uses-permission']
      .map(({ $ }) => $)
      .filter((permission) => permission['tools:node'] !== 'remove');
    expect(
      permissions.map((permission) => [
        permission['android:name'],
        permission['android:maxSdkVersion'],
      ]),
    ).toEqual([
      ['android.permission.INTERNET', undefined],
      ['android.permission.READ_EXTERNAL_STORAGE', '32'],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '32'],
    ]);
  });

  it('disables backups and cleartext traffic', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });
});

describe('the Info.plist', () => {
  it('requests only the expected permissions', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('disallows cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});
