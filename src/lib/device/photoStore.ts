import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStore } from './Services';

/** plugins/withPhotoBackupExclusion.js names this directory too. */
export const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

/** Has no effect if the file at `uri` is missing. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const photoStore: PhotoStore = {
  async savePhoto(fileName, imageUri) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(imageUri).copy(getPhotoFile(fileName), { overwrite: true });
  },
  getPhotoSource: (fileName) => ({ uri: getPhotoFile(fileName).uri }),
  async readPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file : null;
  },
  async listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deletePhoto(fileName) {
    deleteFile(getPhotoFile(fileName).uri);
  },
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
