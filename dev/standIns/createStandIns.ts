import { createPushGateway } from '@/lib/device/createPushGateway';
import type { PushGateway, ReviewPrompt, SecretStore, Services } from '@/lib/device/Services';

import { createPermissionGate } from './createPermissionGate';
import { createQrScanner } from './createQrScanner';
import { createNotificationsStandIn, deliverDueNotifications } from './notifications';
import { getStandInTime, type StandInState, type StandInStore } from './standInState';
import { withDatabaseFaults } from './withDatabaseFaults';

export interface StandInControls {
  getState(): StandInState;
  setState(changes: Partial<StandInState>): void;
  /** Moves the running clock to the ISO 8601 `time` and delivers the notifications then due. */
  setNow(time: string): void;
  /** Reports `text` to the mounted QR scanner. Throws if none is mounted. */
  scanQrCode(text: string): void;
  /** Taps the most recently shown notification. Throws if none was shown. */
  tapNotification(): void;
  /** Runs the background task as the OS would: only while it is enabled. */
  runBackgroundTask(): Promise<void>;
}

type HostSpecificService =
  'photoStore' | 'photoPicker' | 'connectivity' | 'server' | 'DateTimePicker' | 'regionCurrency';

interface StandIns {
  services: Omit<Services, HostSpecificService>;
  controls: StandInControls;
}

function createSecretStore({ getState, setState }: StandInStore): SecretStore {
  return {
    getSecret: async (key) => getState().secrets[key] ?? null,
    setSecret: async (key, secret) =>
      setState({ secrets: { ...getState().secrets, [key]: secret } }),
    async deleteSecret(key) {
      const secrets = { ...getState().secrets };
      delete secrets[key];
      setState({ secrets });
    },
  };
}

function createReviewPrompt({ getState, setState }: StandInStore): ReviewPrompt {
  return {
    isAvailable: async () => getState().reviewAvailability !== 'unavailable',
    async requestReview() {
      if (getState().reviewAvailability === 'failing') throw new Error('Injected review failure.');
      setState({ reviewRequestCount: getState().reviewRequestCount + 1 });
    },
    get storeUrl() {
      return getState().storeUrl;
    },
  };
}

function withRecordedCalls(gateway: PushGateway, store: StandInStore): PushGateway {
  return {
    ...gateway,
    notifyDrawn(groupId, details) {
      store.setState({ notifiedGroupIds: [...store.getState().notifiedGroupIds, groupId] });
      return gateway.notifyDrawn(groupId, details);
    },
  };
}

/** Returns the stand-ins that the browser and Jest share. They keep their state in `store`. */
export function createStandIns(
  store: StandInStore,
  { database, random }: Pick<Services, 'database' | 'random'>,
): StandIns {
  const { getState, setState } = store;
  const notifications = createNotificationsStandIn(store);
  const scanListeners = new Set<(text: string) => void>();
  let backgroundHandler: (() => Promise<void>) | undefined;

  const services: StandIns['services'] = {
    database: withDatabaseFaults(database, store),
    random,
    clock: { getNow: () => new Date(getStandInTime(store)) },
    secretStore: createSecretStore(store),
    shareSheet: {
      shareText: async (message) => setState({ sharedTexts: [...getState().sharedTexts, message] }),
    },
    screenPrivacy: {
      protectScreen() {
        setState({ screenProtectionCount: getState().screenProtectionCount + 1 });
        return () => setState({ screenProtectionCount: getState().screenProtectionCount - 1 });
      },
    },
    camera: { ...createPermissionGate(store, 'camera'), QrScanner: createQrScanner(scanListeners) },
    notifications,
    pushGateway: withRecordedCalls(createPushGateway({ notifications, random }), store),
    backgroundTask: {
      defineTask(handler) {
        backgroundHandler = handler;
      },
      setEnabled: async (isBackgroundTaskEnabled) => setState({ isBackgroundTaskEnabled }),
    },
    reviewPrompt: createReviewPrompt(store),
    systemLinks: {
      openUrl: async (url) => setState({ openedUrls: [...getState().openedUrls, url] }),
      openSettings: async () => setState({ openSettingsCount: getState().openSettingsCount + 1 }),
    },
  };

  const controls: StandInControls = {
    getState,
    setState,
    setNow(time) {
      setState({ clockOffsetMs: Date.parse(time) - Date.now() });
      deliverDueNotifications(store);
    },
    scanQrCode(text) {
      if (scanListeners.size === 0) throw new Error('No QR scanner is mounted.');
      [...scanListeners].forEach((listener) => listener(text));
    },
    tapNotification() {
      const notification = getState().shownNotifications.at(-1);
      if (!notification) throw new Error('No notification has been shown.');
      setState({ tappedGroupId: notification.groupId });
    },
    async runBackgroundTask() {
      if (getState().isBackgroundTaskEnabled) await backgroundHandler?.();
    },
  };

  return { services, controls };
}
