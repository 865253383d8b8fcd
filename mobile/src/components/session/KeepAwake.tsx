import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function KeepAwake(): null {
  // Releasing the lock rejects once Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
