import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

export const { version } = require('#package') as { version: string };

// These are found in the same place from the sources and from the bundle.
export const EMBEDDED_WORKER = require.resolve('#embedded-worker');
export const MEDIA_WORKER = require.resolve('#media-worker');
export const ACTIVITY_WORKER = require.resolve('#activity-worker');
export const ROSTER_WORKER = require.resolve('#roster-worker');
export const CALENDAR_WORKER = require.resolve('#calendar-worker');
export const FONT_FILE = require.resolve('@expo-google-fonts/saira/600SemiBold/Saira_600SemiBold.ttf');
export const WEB_APP_DIR = join(dirname(require.resolve('#package')), '../app/dist');
