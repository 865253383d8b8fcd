import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const SMALL_PHONE = { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } };
export const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
};

/** Scenes open in the first variant, because a sheet does not follow a shrinking window to the top. */
export const VARIANTS = [
  { name: 'small-light', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-200', ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'large-dark', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-light', ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

export type Variant = (typeof VARIANTS)[number];

export function getScreenshotPath(sceneName: string, variantName: Variant['name']): string {
  return path.join(OUTPUT_DIRECTORY, variantName, `${sceneName}.png`);
}
