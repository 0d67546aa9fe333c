import { saveFile } from '../files';
import type { AddToCalendar } from './types';

export const addToCalendar: AddToCalendar = async (event, file) => {
  await saveFile(`${event.title}.ics`, await file());
  return true;
};
