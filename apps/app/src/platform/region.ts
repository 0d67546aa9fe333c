import { getCalendars, getLocales } from 'expo-localization';
import { DateTime, Info } from 'luxon';
import type { Region } from '@/ui/format';

/** How this device writes times and distances. The app's words are English, so dates are too. */
export function deviceRegion(): Region {
  const { regionCode, measurementSystem } = getLocales()[0];
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const miles = measurementSystem
    ? measurementSystem !== 'metric'
    : regionCode === 'US' || regionCode === 'GB';
  const locale = regionCode ? `en-${regionCode}` : 'en-GB';
  return {
    locale,
    zone: DateTime.local().zoneName,
    clock24: uses24hourClock ?? regionCode !== 'US',
    miles,
    // Expo counts from Sunday as 1, and has no answer in a browser.
    firstWeekday: firstWeekday ? firstWeekday - 1 || 7 : Info.getStartOfWeek({ locale }),
  };
}
