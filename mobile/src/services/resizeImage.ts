import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Re-encodes an image as an upright temporary JPEG and returns its URI. It never enlarges. */
export async function resizeImage(uri: string, maxEdgePixels: number): Promise<string> {
  // These bounds downsample while decoding. A 50 megapixel bitmap alone would take 200 MB.
  const bounds = { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // The garbage collector cannot see the size of a native bitmap.
    image.release();
    context.release();
  }
}
