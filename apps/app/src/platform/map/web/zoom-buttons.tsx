import type { ReactElement } from 'react';

const BUTTONS = [
  { label: 'Zoom in', levels: 1, path: 'M5 12h14M12 5v14' },
  { label: 'Zoom out', levels: -1, path: 'M5 12h14' },
];

export function ZoomButtons({ onZoom }: { onZoom(levels: number): void }): ReactElement {
  return (
    <div className="map-zoom">
      {BUTTONS.map(({ label, levels, path }) => (
        <button key={label} type="button" aria-label={label} onClick={() => onZoom(levels)}>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d={path} />
          </svg>
        </button>
      ))}
    </div>
  );
}
