import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { AddToCalendar } from './types';

export const addToCalendar: AddToCalendar = async (event) => {
  const dialogNeedsAccess = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  if (dialogNeedsAccess && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync({
    title: event.title,
    startDate: event.startsAt,
    endDate: event.endsAt,
    timeZone: event.timeZone,
    location: event.placeName,
    notes: event.description,
  });
  return true;
};
