import * as v from 'valibot';

import { createMemoryStorage } from '../../test/fakes/storage';
import { loadPersistedStore } from './persistedStore';

it('loads the value that an earlier store saved', async () => {
  const storage = createMemoryStorage();
  await (await loadPersistedStore(storage, 'count', v.number(), 0)).update(() => 7);

  expect((await loadPersistedStore(storage, 'count', v.number(), 0)).get()).toBe(7);
});

it.each(['{truncated', '"text"'])('starts from the default when storage holds %s', async (json) => {
  const storage = createMemoryStorage();
  await storage.setItem('count', json);

  expect((await loadPersistedStore(storage, 'count', v.number(), 0)).get()).toBe(0);
});

it('keeps the previous value when storage fails', async () => {
  const storage = createMemoryStorage();
  const store = await loadPersistedStore(storage, 'count', v.number(), 0);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(store.update(() => 7)).rejects.toThrow('Disk full');

  expect(store.get()).toBe(0);
});

it('ignores an update after it is erased', async () => {
  const storage = createMemoryStorage();
  const store = await loadPersistedStore(storage, 'count', v.number(), 0);
  await store.erase();

  await store.update(() => 7);

  expect(storage.items.size).toBe(0);
});
