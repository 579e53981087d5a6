/* eslint-disable @typescript-eslint/no-require-imports -- Each host can load only its own services. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/lib/device/Services';
import { registerApp } from '@/registerApp';

import { getDevServerUrl } from './getDevServerUrl';

function createServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./createBrowserServices') = require('./createBrowserServices');
    return browser.createBrowserServices();
  } else {
    const device: typeof import('@/lib/device/createDeviceServices') = require('@/lib/device/createDeviceServices');
    return device.createDeviceServices(
      getDevServerUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
    );
  }
}

registerApp(createServices());
