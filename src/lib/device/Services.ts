import type { ComponentType } from 'react';

import type { Group, PhotoSource, Timestamp } from '@/lib/domain/types';
import type { Database } from '@/lib/storage/Database';

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  createUuid(): string;
  /** Fills `bytes`, at most 1,024 of them, from a cryptographically secure generator. */
  fillRandomBytes(bytes: Uint8Array): void;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** Photo files, addressed by file name because the directory's path changes with app updates. */
export interface PhotoStore {
  /** Copies the image at `imageUri` into the photo directory. */
  savePhoto(fileName: string, imageUri: string): Promise<void>;
  getPhotoSource(fileName: string): PhotoSource;
  /** Returns the file as a multipart form part, or null if it is missing. */
  readPhoto(fileName: string): Promise<Blob | null>;
  listFileNames(): Promise<string[]>;
  /** Has no effect if the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
  /** Empties the memory and disk caches of displayed images. */
  clearImageCache(): Promise<void>;
}

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Opens the system picker and returns the URI of a temporary, resized JPEG, or null if the user
   * cancels. `camera` needs the camera permission. Rejects with `invalid_photo` for a bad file.
   */
  pickPhoto(origin: PhotoOrigin): Promise<string | null>;
  deleteTemporaryFile(uri: string): void;
}

export interface Connectivity {
  /** False only when the phone is known to have no network. */
  isOnline(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ServerTransport {
  /** The server's address without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
}

export interface ScreenPrivacy {
  /** Keeps the screen out of the app switcher until the returned function is called. */
  protectScreen(): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  isVisible: boolean;
  value: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface QrScannerProps {
  onScan(text: string): void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the OS still allows it. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
}

export interface Camera extends PermissionGate {
  /** A camera preview that fills its parent and reports each QR code it sees. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'draws' | 'reminders';
  title: string;
  body: string;
  /** The group that a tap opens. */
  groupId: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Timestamp;
}

export interface Notifications extends PermissionGate {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscriber. */
  subscribeToTaps(listener: (groupId: string) => void): () => void;
}

export interface PushGateway {
  /** Requests notification permission. Returns an opaque token, or null if it is denied. */
  register(): Promise<string | null>;
  /** Shows the "names drawn" notification, which never contains a match. */
  notifyDrawn(groupId: string, details: Pick<Group, 'name' | 'isRedrawn'>): Promise<void>;
}

export interface BackgroundTask {
  /** Call once from the entry point: the OS may run `handler` without mounting any view. */
  defineTask(handler: () => Promise<void>): void;
  /** Sets whether the OS runs the task periodically while the app is closed. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface ReviewPrompt {
  isAvailable(): Promise<boolean>;
  /** The OS decides whether its prompt appears and does not report that decision. */
  requestReview(): Promise<void>;
  /** The app's store page, if one is configured. */
  storeUrl: string | null;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

/** Every device capability that the app uses. The entry point passes it to `App`. */
export interface Services {
  database: Database;
  clock: Clock;
  random: RandomSource;
  secretStore: SecretStore;
  photoStore: PhotoStore;
  photoPicker: PhotoPicker;
  connectivity: Connectivity;
  server: ServerTransport;
  shareSheet: ShareSheet;
  screenPrivacy: ScreenPrivacy;
  camera: Camera;
  notifications: Notifications;
  pushGateway: PushGateway;
  backgroundTask: BackgroundTask;
  reviewPrompt: ReviewPrompt;
  systemLinks: SystemLinks;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The ISO 4217 code of the phone's region, if it has one. */
  regionCurrency: string | null;
}
