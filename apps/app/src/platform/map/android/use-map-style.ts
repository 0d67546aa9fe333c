import type { LatLng } from '@fieldday/core';
import { LogManager } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useState } from 'react';
import { PALETTES } from '../bundled/palette';
import { type BundledFiles, bundledStyle } from '../bundled/style';
import type { MapViewProps } from '../types';
import { useHostedStyle } from '../use-hosted-style';
import { loadBundledFiles } from './bundled-files';

interface MapStyle {
  /** An address, or a style as JSON text, which the map would otherwise serialise on every render. */
  mapStyle: string;
  isBundled: boolean;
  onStyleError(): void;
}

const tileErrorListeners = new Set<() => void>();

// MapLibre Native tells of a failed tile only in its log, which has one handler for all maps.
LogManager.onLog(({ message }) => {
  const isTileError = /^Failed to load (tile|source)/.test(message);
  if (isTileError) for (const listener of tileErrorListeners) listener();
  return isTileError;
});

export function useMapStyle(props: MapViewProps, near: LatLng): MapStyle {
  const { scheme } = props;
  const { url, onStyleError, onTileError } = useHostedStyle(props, near);
  const [files, setFiles] = useState<BundledFiles>();

  useEffect(() => {
    if (url) {
      tileErrorListeners.add(onTileError);
      return () => void tileErrorListeners.delete(onTileError);
    }
    // With the storage full, the pins still stand on plain ground.
    loadBundledFiles().then(setFiles, (error: unknown) =>
      console.warn('The bundled map is unavailable', error),
    );
  }, [url, onTileError]);

  const mapStyle = useMemo(() => {
    const ground = { id: 'land', type: 'background', paint: { 'background-color': PALETTES[scheme].land } };
    return (
      url ??
      JSON.stringify(files ? bundledStyle(scheme, files) : { version: 8, sources: {}, layers: [ground] })
    );
  }, [url, scheme, files]);

  return { mapStyle, isBundled: !url, onStyleError };
}
