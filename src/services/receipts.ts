import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

/** Each gives a compressed JPEG as base64, or nothing when the user backed out. */
export interface ReceiptCamera {
  /** Asks the user when it has to. */
  mayUseCamera(): Promise<boolean>;
  takePhoto(): Promise<string | undefined>;
  chooseFromGallery(): Promise<string | undefined>;
  /** The photo that was being taken when Android killed the app. Given only once. */
  recoverPhoto(): Promise<string | undefined>;
}

const TARGET_BASE64_LENGTH = (150 * 1024 * 4) / 3;

// Tried in turn. Quality goes before size, because small print needs the pixels.
const COMPRESSION_STEPS = [
  { longSide: 1600, quality: 0.6 },
  { longSide: 1400, quality: 0.4 },
  { longSide: 1100, quality: 0.35 },
  { longSide: 800, quality: 0.3 },
];

async function compress(result: ImagePicker.ImagePickerResult): Promise<string | undefined> {
  const uri = result.assets?.[0]?.uri;
  if (!uri) return undefined;

  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or those from before the photo was turned upright.
  let image = await context.renderAsync();
  let base64: string | undefined;
  for (const { longSide, quality } of COMPRESSION_STEPS) {
    if (Math.max(image.width, image.height) > longSide) {
      context.resize(image.width > image.height ? { width: longSide } : { height: longSide });
      const larger = image;
      image = await context.renderAsync();
      larger.release();
    }
    ({ base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true }));
    if (base64 && base64.length <= TARGET_BASE64_LENGTH) break;
  }
  image.release();
  context.release();
  return base64;
}

export const expoReceiptCamera: ReceiptCamera = {
  mayUseCamera: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => compress(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })),
  chooseFromGallery: async () =>
    compress(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] })),
  async recoverPhoto() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? compress(pending) : undefined;
  },
};
