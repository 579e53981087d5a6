import type { ComponentType } from 'react';

import type { PhotoSource } from '@/lib/domain/types';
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

export interface Camera {
  getPermission(): Promise<'granted' | 'denied' | 'undetermined'>;
  requestPermission(): Promise<boolean>;
  /** A camera preview that fills its parent and reports each QR code it sees. */
  QrScanner: ComponentType<QrScannerProps>;
}

/** Every device capability that the app uses. The entry point passes it to `App`. */
export interface Services {
  database: Database;
  clock: Clock;
  random: RandomSource;
  secretStore: SecretStore;
  photoStore: PhotoStore;
  connectivity: Connectivity;
  server: ServerTransport;
  shareSheet: ShareSheet;
  screenPrivacy: ScreenPrivacy;
  camera: Camera;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The ISO 4217 code of the phone's region, if it has one. */
  regionCurrency: string | null;
}
