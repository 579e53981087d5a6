import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/lib/domain/errors';

import { resizePhoto } from './resizePhoto';
import type { PhotoOrigin, PhotoPicker } from './Services';

/** The library picker runs outside the app's process and needs no permission. */
async function launchPicker(origin: PhotoOrigin): Promise<string | undefined> {
  const result =
    origin === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.front })
      : await launchImageLibraryAsync({ mediaTypes: 'images' });
  return result.assets?.[0]?.uri;
}

export function createPhotoPicker(deleteTemporaryFile: (uri: string) => void): PhotoPicker {
  return {
    deleteTemporaryFile,
    async pickPhoto(origin) {
      let originalUri: string | undefined;
      try {
        originalUri = await launchPicker(origin);
        return originalUri ? await resizePhoto(originalUri, deleteTemporaryFile) : null;
      } catch (cause) {
        throw new AppError('invalid_photo', `Failed to read a photo from origin=${origin}.`, {
          cause,
        });
      } finally {
        // The picker returns its own full-size copy in the cache directory.
        if (originalUri) deleteTemporaryFile(originalUri);
      }
    },
  };
}
