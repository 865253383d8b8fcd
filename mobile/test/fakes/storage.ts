export function createMemoryStorage(disk = { isFull: false }) {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (disk.isFull) throw new Error('No space left on device');
      items.set(key, value);
    },
    removeItem: async (key: string) => void items.delete(key),
  };
}
