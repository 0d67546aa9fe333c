import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { recordOnce } from './record-once';

export const weekModule: Module = { endpoints, personalData };
