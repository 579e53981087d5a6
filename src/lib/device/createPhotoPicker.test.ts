import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoPicker } from './createPhotoPicker';

// e2e/photo.spec.ts runs real images through the resize. These tests cover the temporary files.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockRender(renderAsync: () => Promise<unknown>): void {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'original' }] } as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, release() {} } as never);
}

it('deletes the original and each oversized attempt, and returns the JPEG that fits', async () => {
  mockRender(async () => ({
    width: 512,
    height: 512,
    release() {},
    saveAsync: async ({ compress }: { compress: number }) => ({
      uri: `quality-${compress}`,
      base64: 'A'.repeat(compress > 0.5 ? 140_000 : 130_000),
    }),
  }));
  const deleteFile = jest.fn();
  expect(await createPhotoPicker(deleteFile).pickPhoto('library')).toBe('quality-0.4');
  expect(deleteFile.mock.calls.flat()).toEqual(['quality-0.7', 'quality-0.55', 'original']);
});

it('rejects with invalid_photo and deletes a file that cannot be decoded', async () => {
  mockRender(() => Promise.reject(new Error('Corrupt image')));
  const deleteFile = jest.fn();
  await expect(createPhotoPicker(deleteFile).pickPhoto('library')).rejects.toMatchObject({
    code: 'invalid_photo',
  });
  expect(deleteFile).toHaveBeenCalledWith('original');
});

it('returns null when the picker is canceled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhotoPicker(jest.fn()).pickPhoto('library')).toBeNull();
});
