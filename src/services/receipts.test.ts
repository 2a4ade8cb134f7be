import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { expoReceiptCamera } from './receipts';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }] };

/** An image whose JPEG grows with its pixels and quality. Returns the sizes that were saved. */
function photoOf(size) {
  const saved = [];
  ImageManipulator.manipulate.mockReturnValue({
    release() {},
    resize({ width = undefined, height = undefined }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync({ compress }) {
        saved.push(size);
        return { base64: 'A'.repeat((size.width * size.height * compress) / 4) };
      },
    }),
  });
  return saved;
}

test('a camera photo is shrunk until it is about 150 KB', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  const saved = photoOf({ width: 3000, height: 4000 });
  expect(((await expoReceiptCamera.takePhoto()).length * 3) / 4).toBeLessThan(154_000);
  expect(saved.at(-1)).toEqual({ width: 1050, height: 1400 });
});

test('a small gallery photo is not enlarged', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  const saved = photoOf({ width: 640, height: 480 });
  await expoReceiptCamera.chooseFromGallery();
  expect(saved).toEqual([{ width: 640, height: 480 }]);
});

test('a photo is recovered only when one was taken', async () => {
  photoOf({ width: 640, height: 480 });
  for (const pending of [PICKED, null, { canceled: true, assets: null }, { code: 'ERR', message: '' }]) {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
    expect(Boolean(await expoReceiptCamera.recoverPhoto())).toBe(pending === PICKED);
  }
});

test('the camera may be used only once the user allows it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await expoReceiptCamera.mayUseCamera()).toBe(false);
});
