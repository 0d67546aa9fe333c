import { METRES_PER_MILE } from '@fieldday/core';
import { type Camera, metresPerPoint } from './camera';

const MAX_WIDTH = 88;

/** The longest round distance that fits the bar, and its width in points. */
export function scaleBar(camera: Camera, miles: boolean): { label: string; width: number } {
  const metres = MAX_WIDTH * metresPerPoint(camera);
  const [large, small] = miles
    ? ([
        ['mi', METRES_PER_MILE],
        ['ft', METRES_PER_MILE / 5280],
      ] as const)
    : ([
        ['km', 1000],
        ['m', 1],
      ] as const);
  const [unit, unitMetres] = metres >= large[1] ? large : small;
  const longest = metres / unitMetres;
  const power = 10 ** Math.floor(Math.log10(longest));
  const length = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { label: `${length} ${unit}`, width: (MAX_WIDTH * length) / longest };
}
