import Storage from 'expo-sqlite/kv-store';
import type { DeviceStore } from '../key-value-store';

export const deviceStore: DeviceStore = Storage;
