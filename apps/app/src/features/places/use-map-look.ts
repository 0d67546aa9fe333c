import { useServerSettings } from '@/data/account';
import type { MapViewProps } from '@/platform/map';
import { useScheme } from '@/ui/theme';

export function useMapLook(): Pick<MapViewProps, 'scheme' | 'styleUrl'> {
  return { scheme: useScheme(), styleUrl: useServerSettings()?.mapStyleUrl ?? null };
}
