import { del, get, set } from 'idb-keyval';
import type { KeyValueStore } from '../key-value-store';

export const deviceStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
