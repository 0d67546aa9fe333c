import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStore } from '../key-value-store';

export const deviceStore: DeviceStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
