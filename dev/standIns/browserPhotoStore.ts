import type { PhotoStore } from '@/lib/device/Services';

const KEY_PREFIX = 'giftwink.photo.';
/** Fails to decode, as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each photo as a data URI in `localStorage`. */
export const browserPhotoStore: PhotoStore = {
  async savePhoto(fileName, imageUri) {
    localStorage.setItem(KEY_PREFIX + fileName, await readAsDataUri(await fetchBlob(imageUri)));
  },
  getPhotoSource: (fileName) => ({
    uri: localStorage.getItem(KEY_PREFIX + fileName) ?? MISSING_FILE_URI,
  }),
  async readPhoto(fileName) {
    const dataUri = localStorage.getItem(KEY_PREFIX + fileName);
    return dataUri === null ? null : fetchBlob(dataUri);
  },
  listFileNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  deletePhoto: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  // expo-image has no cache of its own in a browser.
  clearImageCache: async () => {},
};
