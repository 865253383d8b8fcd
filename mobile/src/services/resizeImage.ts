import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Re-encodes an image as a temporary JPEG and returns its URI. It never enlarges. */
export async function resizeImage(uri: string, maxEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size has the EXIF orientation applied, which a picker's metadata may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  const edgePixels = Math.min(maxEdgePixels, Math.max(width, height));
  const size = width >= height ? { width: edgePixels } : { height: edgePixels };
  const resized = await context.resize(size).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded camera photo holds tens of megabytes that the garbage collector cannot see.
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
  }
}
