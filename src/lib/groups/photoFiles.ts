import type { Services } from '@/lib/device/Services';
import { AppError } from '@/lib/domain/errors';

/**
 * Copies `imageUri` into the photo directory and returns its file name. Call it inside the
 * transaction that stores the name, so that `deleteUnreferencedPhotos` cannot run in between.
 */
export async function savePhotoFile(
  { photoStore, random }: Services,
  imageUri: string,
): Promise<string> {
  const fileName = `${random.createUuid()}.jpg`;
  await photoStore.savePhoto(fileName, imageUri).catch((cause: unknown) => {
    throw new AppError('invalid_photo', `Cannot copy imageUri to ${fileName}`, { cause });
  });
  return fileName;
}

/** Deletes the photo files that no row refers to. Never rejects: the next call deletes the rest. */
export async function deleteUnreferencedPhotos({ database, photoStore }: Services): Promise<void> {
  await database
    .runTransaction(async (connection) => {
      const rows = await connection.runQuery<{ fileName: string }>(
        `SELECT photo_file_name AS fileName FROM participants WHERE photo_file_name IS NOT NULL
        UNION SELECT payload FROM outbox WHERE kind = 'photo' AND payload IS NOT NULL`,
      );
      const referencedFileNames = new Set(rows.map(({ fileName }) => fileName));
      for (const fileName of await photoStore.listFileNames()) {
        if (!referencedFileNames.has(fileName)) await photoStore.deletePhoto(fileName);
      }
    })
    .catch((error: unknown) => console.warn('deleteUnreferencedPhotos failed', error));
}

/** Deletes the photo files and cached images of deleted rows. Never rejects. */
export async function purgePhotos(services: Services): Promise<void> {
  await deleteUnreferencedPhotos(services);
  await services.photoStore
    .clearImageCache()
    .catch((error: unknown) => console.warn('clearImageCache failed', error));
}
