import type { Preferences } from '@fieldday/core';
import { create } from 'zustand';

type Look = Omit<Preferences, 'mutedTopics'>;

export const FOLLOW_DEVICE: Look = { theme: 'auto', units: 'auto', weekStart: 'auto' };

/** The shell keeps this in step with the signed-in person's settings. */
export const usePreferences = create<Look>(() => FOLLOW_DEVICE);
