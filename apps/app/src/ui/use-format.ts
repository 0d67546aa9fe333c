import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { deviceRegion } from '@/platform/region';
import { createFormat, type Format } from './format';
import { usePreferences } from './preferences';

function currentFormat(): Format {
  const device = deviceRegion();
  const { units, weekStart } = usePreferences.getState();
  const firstWeekday = { auto: device.firstWeekday, monday: 1, saturday: 6, sunday: 7 }[weekStart];
  return createFormat({
    ...device,
    firstWeekday,
    miles: units === 'auto' ? device.miles : units === 'imperial',
  });
}

const useCurrentFormat = create<Format>(currentFormat);
const update = (): void => useCurrentFormat.setState(currentFormat());

usePreferences.subscribe((now, before) => shallow(now, before) || update());
// A phone may have crossed into another zone, or another day, while the app was away.
AppState.addEventListener('change', (state) => state === 'active' && update());

export const useFormat = (): Format => useCurrentFormat();
