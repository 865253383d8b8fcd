import type { ConfigContext } from 'expo/config';

/** Expo passes app.json in as `config`. The dev root reads app.json alone and needs no address. */
export default function validateReleaseConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}".`);
  }
  return config;
}
