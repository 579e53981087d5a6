import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 512;
const MAX_BYTE_COUNT = 100_000;
/** The first quality whose output fits `MAX_BYTE_COUNT` is used. */
const JPEG_QUALITIES = [0.7, 0.55, 0.4, 0.25, 0.1];

type DeleteFile = (uri: string) => void;

/** Decodes `imageUri` upright and scales it down to `MAX_SIDE_PIXELS`. */
async function renderScaledImage(imageUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    // The decoded size has the EXIF orientation applied, which the picker's size may not.
    const original = await context.renderAsync();
    const { width, height } = original;
    const scale = MAX_SIDE_PIXELS / Math.max(width, height);
    if (scale >= 1) return original;
    original.release();
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Encodes the image at `imageUri` as a temporary JPEG and returns its URI. Only pixels are
 * encoded, so EXIF metadata is dropped. Oversized attempts are passed to `deleteFile`.
 */
export async function resizePhoto(imageUri: string, deleteFile: DeleteFile): Promise<string> {
  const image = await renderScaledImage(imageUri);
  try {
    for (const compress of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      const byteCount = ((jpeg.base64 ?? '').length * 3) / 4;
      if (byteCount <= MAX_BYTE_COUNT) return jpeg.uri;
      deleteFile(jpeg.uri);
    }
    throw new Error(`The JPEG exceeds ${MAX_BYTE_COUNT} bytes at every quality.`);
  } finally {
    image.release();
  }
}
