import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceRegion } from '@/platform/region';
import { createFormat, type Format } from './format';

const useDeviceFormat = create<Format>(() => createFormat(deviceRegion()));

// A phone may have crossed into another zone, or another day, while the app was away.
AppState.addEventListener('change', (state) => {
  if (state === 'active') useDeviceFormat.setState(createFormat(deviceRegion()));
});

export const useFormat = (): Format => useDeviceFormat();
