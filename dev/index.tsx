/* eslint-disable @typescript-eslint/no-require-imports -- Each host can load only its own services. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/lib/device/Services';
import { registerApp } from '@/registerApp';

import { getDevServerUrl } from './getDevServerUrl';

type BrowserModule = typeof import('./createBrowserServices');
type DeviceModule = typeof import('@/lib/device/createDeviceServices');

function createServices(): Services {
  if (Platform.OS === 'web') {
    const { createBrowserServices }: BrowserModule = require('./createBrowserServices');
    return createBrowserServices();
  }
  const { createDeviceServices }: DeviceModule = require('@/lib/device/createDeviceServices');
  return createDeviceServices(getDevServerUrl(Constants.expoConfig?.hostUri ?? 'localhost'));
}

registerApp(createServices());
