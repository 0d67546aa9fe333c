import type { LatLng } from '@fieldday/core';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { isStyleServed, styleUrlFor } from './hosted-style';
import type { MapViewProps } from './types';

interface HostedStyle {
  /** Null while the bundled map should be drawn. */
  url: string | null;
  onStyleError(): void;
  onTileError(): void;
}

const RETRY_MS = 60_000;
/** One lost tile is no reason to give up the streets. */
const TILE_ERRORS_BORNE = 2;

/** Gives up the hosted style when it fails, and returns to it once it is served again. */
export function useHostedStyle({ styleUrl, scheme }: MapViewProps, near: LatLng): HostedStyle {
  const wanted = styleUrl && styleUrlFor(styleUrl, scheme);
  const [hasFailed, setFailed] = useState(false);
  const tileErrors = useRef(0);
  const check = useEffectEvent((url: string) => isStyleServed(url, near));

  useEffect(() => {
    if (!wanted) return;
    let isCurrent = true;
    const probe = async (): Promise<void> => {
      const isServed = await check(wanted);
      if (isCurrent) setFailed(!isServed);
    };
    tileErrors.current = 0;
    if (!hasFailed) void probe();
    const timer = setInterval(() => {
      tileErrors.current = 0;
      if (hasFailed) void probe();
    }, RETRY_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [wanted, hasFailed]);

  const onStyleError = useCallback(() => setFailed(true), []);
  const onTileError = useCallback(() => {
    if (++tileErrors.current > TILE_ERRORS_BORNE) setFailed(true);
  }, []);

  return { url: hasFailed ? null : wanted || null, onStyleError, onTileError };
}
