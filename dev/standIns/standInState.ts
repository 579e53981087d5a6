import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LocalNotification,
  PermissionStatus,
  ScheduledNotification,
} from '@/lib/device/Services';

export type PermissionName = 'camera' | 'notifications';

export interface DatabaseFault {
  statements: 'reads' | 'writes';
  /** `hang` blocks the statement until the fault is cleared. */
  effect: 'fail' | 'hang';
}

/** The simulated phone: its settings, and a record of what the app asked it to do. */
export interface StandInState {
  clockOffsetMs: number;
  databaseFault: DatabaseFault | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the prompt for an `undetermined` permission. */
  permissionAnswers: Record<PermissionName, 'granted' | 'denied'>;
  reviewAvailability: 'available' | 'unavailable' | 'failing';
  storeUrl: string | null;

  permissionPrompts: PermissionName[];
  scheduledNotifications: ScheduledNotification[];
  shownNotifications: LocalNotification[];
  /** The group of a notification tap that no listener has received yet. */
  tappedGroupId: string | null;
  /** The argument of each `PushGateway.notifyDrawn` call. */
  notifiedGroupIds: string[];
  isBackgroundTaskEnabled: boolean;
  reviewRequestCount: number;
  sharedTexts: string[];
  openedUrls: string[];
  openSettingsCount: number;
  screenProtectionCount: number;
  secrets: Record<string, string>;
}

export type StandInStore = StoreApi<StandInState>;

export function createStandInStore(initialState: Partial<StandInState> = {}): StandInStore {
  return createStore<StandInState>(() => ({
    clockOffsetMs: 0,
    databaseFault: null,
    permissions: { camera: 'undetermined', notifications: 'undetermined' },
    permissionAnswers: { camera: 'granted', notifications: 'granted' },
    reviewAvailability: 'available',
    storeUrl: null,
    permissionPrompts: [],
    scheduledNotifications: [],
    shownNotifications: [],
    tappedGroupId: null,
    notifiedGroupIds: [],
    isBackgroundTaskEnabled: false,
    reviewRequestCount: 0,
    sharedTexts: [],
    openedUrls: [],
    openSettingsCount: 0,
    secrets: {},
    ...initialState,
    screenProtectionCount: 0,
  }));
}

export function getStandInTime(store: StandInStore): number {
  return Date.now() + store.getState().clockOffsetMs;
}
