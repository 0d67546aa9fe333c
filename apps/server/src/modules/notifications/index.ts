import type { Module } from '../../platform/module';
import { deliverNotifications } from './deliver';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { type Notice, notify } from './notify';

export const notificationsModule: Module = { endpoints, jobs: [deliverNotifications], personalData };
