import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PALETTES } from '@/ui/tokens';

const PROJECT_ROOT = path.join(__dirname, '..');

function runNode(parameters: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, parameters, {
    cwd: PROJECT_ROOT,
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'test',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the generated native configuration', () => {
  const { ios, android } = JSON.parse(
    runNode(['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json']),
  )._internal.modResults;

  it('declares only the iOS permissions in use', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // From expo-dev-client, whose build phase strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has background processing as its only iOS capability', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
    expect(ios.entitlements).toEqual({});
  });

  it('declares only the Android permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .map((element: { $: Record<string, string> }) => element.$)
      .filter((attributes: Record<string, string>) => attributes['tools:node'] !== 'remove');
    expect(permissions).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.VIBRATE' },
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
      { 'android:name': 'android.permission.CAMERA' },
    ]);
  });

  it.each([
    ['colors', PALETTES.light.accent, PALETTES.light.background],
    ['colorsNight', PALETTES.dark.accentText, PALETTES.dark.background],
  ])('takes Android’s %s from the design tokens', (resourceName, accent, background) => {
    expect(android[resourceName].resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: 'colorAccent' }, _: accent },
        { $: { name: 'splashscreen_background' }, _: background },
      ]),
    );
  });

  it('turns Android backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('EXPO_PUBLIC_SERVER_URL', () => {
  it.each([
    { EAS_BUILD_PROFILE: 'production' },
    { EXPO_PUBLIC_SERVER_URL: 'http://api.example.com' },
    { EXPO_PUBLIC_SERVER_URL: 'api.example.com' },
  ] as Record<string, string>[])('is rejected with %j', (environment) => {
    expect(() => runNode(['app.config.js'], environment)).toThrow('must be an https:// URL');
  });

  it('is accepted as an HTTPS address in a store build', () => {
    const environment = {
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_SERVER_URL: 'https://example.com:8443/api',
    };
    expect(() => runNode(['app.config.js'], environment)).not.toThrow();
  });
});
