import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PHOTO_DIRECTORY_NAME } from '@/lib/device/photoStore';

import withPhotoBackupExclusion from './withPhotoBackupExclusion';

jest.mock('expo/config-plugins', () => ({
  withAppDelegate: (config: unknown, action: (config: unknown) => unknown) => action(config),
}));

/** The file that `expo prebuild` starts from in the installed SDK. */
const TEMPLATE_SOURCE = execFileSync(
  'tar',
  [
    '-xzOf',
    path.join(__dirname, '../node_modules/expo/template.tgz'),
    'package/ios/HelloWorld/AppDelegate.swift',
  ],
  { encoding: 'utf8' },
);

function applyPlugin(contents: string): string {
  const config = { modResults: { contents } };
  withPhotoBackupExclusion(config);
  return config.modResults.contents;
}

it('excludes the directory of the photo store', () => {
  const source = applyPlugin(TEMPLATE_SOURCE);
  expect(source).toContain(`.appendingPathComponent("${PHOTO_DIRECTORY_NAME}", isDirectory: true)`);
  expect(source).toContain('isExcludedFromBackup = true');
});

it('runs at launch, before React Native starts', () => {
  expect(applyPlugin(TEMPLATE_SOURCE)).toMatch(
    /didFinishLaunchingWithOptions[^]*excludePhotoDirectoryFromBackup\(\)[^]*startReactNative/,
  );
});

it('changes nothing on a second prebuild', () => {
  const source = applyPlugin(TEMPLATE_SOURCE);
  expect(applyPlugin(source)).toBe(source);
});

it('fails the prebuild if the template has changed', () => {
  expect(() => applyPlugin('class AppDelegate {}')).toThrow('AppDelegate.swift has no');
});
