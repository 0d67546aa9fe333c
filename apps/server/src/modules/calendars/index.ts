import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export const calendarsModule: Module = { endpoints, personalData };
