import { getLocales } from 'expo-localization';
import * as StoreReview from 'expo-store-review';
import { Linking, Share } from 'react-native';

import { createDatabase } from '@/lib/storage/createDatabase';

import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { createConnectivity } from './createConnectivity';
import { createNotifications } from './createNotifications';
import { createPhotoPicker } from './createPhotoPicker';
import { createPushGateway } from './createPushGateway';
import { createServerTransport } from './createServerTransport';
import { DateTimePicker } from './DateTimePicker';
import { openSqliteConnection } from './openSqliteConnection';
import { deleteFile, photoStore } from './photoStore';
import { random } from './random';
import { screenPrivacy } from './screenPrivacy';
import { secretStore } from './secretStore';
import type { Services } from './Services';

export function createDeviceServices(serverUrl: string): Services {
  const notifications = createNotifications();
  return {
    database: createDatabase(openSqliteConnection),
    clock: { getNow: () => new Date() },
    random,
    secretStore,
    photoStore,
    photoPicker: createPhotoPicker(deleteFile),
    connectivity: createConnectivity(),
    server: createServerTransport(serverUrl),
    shareSheet: { shareText: async (message) => void (await Share.share({ message })) },
    screenPrivacy,
    camera,
    notifications,
    pushGateway: createPushGateway({ notifications, random }),
    backgroundTask,
    reviewPrompt: {
      isAvailable: StoreReview.isAvailableAsync,
      requestReview: StoreReview.requestReview,
      storeUrl: StoreReview.storeUrl(),
    },
    systemLinks: {
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    DateTimePicker,
    regionCurrency: getLocales()[0].currencyCode,
  };
}
