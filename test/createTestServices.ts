import { randomFillSync, randomUUID } from 'node:crypto';
import { createElement, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type {
  Connectivity,
  DateTimePickerProps,
  PhotoStore,
  RandomSource,
  ServerTransport,
  Services,
} from '@/lib/device/Services';

import { createStandIns, type StandInControls } from '../dev/standIns/createStandIns';
import { createStandInStore } from '../dev/standIns/standInState';
import { createTestDatabase } from './createTestDatabase';

/** An 8 x 8 pixel JPEG. */
const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCPAFVh/9k=';

export interface TestServices extends Services {
  controls: StandInControls & { setOnline(isOnline: boolean): void };
}

const nodeRandom: RandomSource = {
  createUuid: randomUUID,
  fillRandomBytes: (bytes) => void randomFillSync(bytes),
};

const unreachableServer: ServerTransport = {
  baseUrl: 'http://server.invalid',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  // A socket that never opens.
  openWebSocket: () => Object.assign(new EventTarget(), { send() {}, close() {} }) as never,
};

/** A base64 data URI is stored as its bytes, and any other URI as the sample JPEG. */
function createPhotoStore(): PhotoStore {
  const base64ByFileName = new Map<string, string>();
  return {
    async savePhoto(fileName, imageUri) {
      base64ByFileName.set(fileName, imageUri.split(';base64,')[1] ?? SAMPLE_JPEG_BASE64);
    },
    getPhotoSource: (fileName) => ({ uri: `file:///photos/${fileName}` }),
    async readPhoto(fileName) {
      const base64 = base64ByFileName.get(fileName);
      if (base64 === undefined) return null;
      return new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' });
    },
    listFileNames: async () => [...base64ByFileName.keys()],
    deletePhoto: async (fileName) => void base64ByFileName.delete(fileName),
    clearImageCache: jest.fn(async () => {}),
  };
}

function createConnectivity(): Connectivity & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Confirms the local time entered into it, such as "2027-12-24T09:00". */
function DateTimePicker({ isVisible, onConfirm }: DateTimePickerProps): ReactElement | null {
  if (!isVisible) return null;
  return createElement(TextInput, {
    testID: 'date-time-picker',
    onChangeText: (text) => onConfirm(new Date(text)),
  });
}

/** Returns the services of one simulated phone, with an empty database and no server. */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const { database = createTestDatabase(), ...otherOverrides } = overrides;
  const { services, controls } = createStandIns(createStandInStore(), {
    database,
    random: nodeRandom,
  });
  const { setOnline, ...connectivity } = createConnectivity();
  return {
    ...services,
    photoStore: createPhotoStore(),
    photoPicker: {
      pickPhoto: jest.fn(async () => 'file:///cache/picked.jpg'),
      deleteTemporaryFile: jest.fn(),
    },
    connectivity,
    server: unreachableServer,
    DateTimePicker,
    regionCurrency: 'EUR',
    ...otherOverrides,
    controls: { ...controls, setOnline },
  };
}
