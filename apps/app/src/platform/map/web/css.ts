import type { CSSProperties } from 'react';
import { COLORS, FLOATING, FONTS, RADIUS, type Scheme, SPACE, TARGET } from '@/ui/tokens';
import { PALETTES } from '../bundled/palette';

export function cssVariables(scheme: Scheme, bottom: number): CSSProperties & Record<`--${string}`, string> {
  const { surface, sunken, rule, text, quiet } = COLORS[scheme];
  return {
    '--land': PALETTES[scheme].land,
    '--surface': surface,
    '--sunken': sunken,
    '--rule': rule,
    '--text': text,
    '--quiet': quiet,
    '--covered': `${bottom}px`,
  };
}

/** It includes the few rules that MapLibre needs, whose own 70 KB stylesheet would delay the first screen. */
export const MAP_CSS = `
.map { position: absolute; inset: 0; isolation: isolate; background: var(--land); }
.map :focus-visible { outline: 2px solid var(--text); outline-offset: -2px; }
.map button { display: block; padding: 0; border: 0; background: none; cursor: pointer; }

.map-canvas { position: absolute; inset: 0; overflow: hidden; isolation: isolate; user-select: none;
  -webkit-user-select: none; -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent; }
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
.maplibregl-marker { will-change: transform; pointer-events: none; }
.maplibregl-interactive { cursor: grab; }
.maplibregl-interactive:active { cursor: grabbing; }
.maplibregl-interactive, .maplibregl-interactive .maplibregl-canvas { touch-action: none; }
.maplibregl-boxzoom { position: absolute; top: 0; left: 0; border: 1px dashed var(--text); }
.maplibregl-ctrl-attrib { position: absolute; z-index: 5; right: ${SPACE.s}px; max-width: calc(100% - 136px);
  bottom: calc(var(--covered) + ${SPACE.s}px); font: 10px/12px ${FONTS.regular}, sans-serif;
  padding: 3px ${SPACE.xs}px; border-radius: ${RADIUS}px; background: var(--land); color: var(--quiet); text-align: right; }
.maplibregl-ctrl-attrib a { color: inherit; }
.maplibregl-ctrl-attrib summary, .maplibregl-attrib-empty { display: none; }

.map-mark { border-radius: ${RADIUS}px; }
.map-mark > * { display: flex; pointer-events: none; }
.map-mark:enabled { pointer-events: auto; }
.map-mark:enabled:active { opacity: 0.8; }
@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .map-mark { transition: scale 120ms; transform-origin: 50% 75%; }
  .map-mark:enabled:hover { scale: 1.1; }
}

.map-zoom { position: absolute; right: ${SPACE.s}px; bottom: calc(var(--covered) + ${SPACE.xxl + SPACE.xs}px);
  overflow: hidden; border: 1px solid var(--rule); border-radius: ${RADIUS}px; background: var(--surface);
  box-shadow: ${FLOATING.boxShadow}; }
.map-zoom button { width: ${TARGET}px; height: ${TARGET}px; padding: ${SPACE.m}px; }
.map-zoom button + button { box-shadow: 0 -1px var(--rule); }
.map-zoom button:hover, .map-zoom button:active { background: var(--sunken); }
.map-zoom svg { display: block; stroke: var(--text); stroke-width: 2; }
`;
