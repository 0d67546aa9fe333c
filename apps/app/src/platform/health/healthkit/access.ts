import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { HealthAccess } from '../types';
import { FIGURES, type Figure, HEART_RATE, ROUTE, WORKOUT } from './identifiers';

const TYPES = {
  toRead: [WORKOUT, ROUTE, HEART_RATE, ...FIGURES],
  toShare: [WORKOUT, ...FIGURES],
} as const;

export function mayWrite(type: Figure | typeof WORKOUT): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

export async function access(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return { state: 'unavailable', canWrite: false };
  const asked = (await getRequestStatusForAuthorization(TYPES)) === AuthorizationRequestStatus.unnecessary;
  return { state: asked ? 'asked' : 'unasked', canWrite: mayWrite(WORKOUT) };
}

export async function requestAccess(): Promise<HealthAccess['state']> {
  if (!isHealthDataAvailable()) return 'unavailable';
  await requestAuthorization(TYPES);
  return 'asked';
}
