import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStore } from '../key-value-store';

export const deviceStore: KeyValueStore = Storage;
