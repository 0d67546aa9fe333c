import { type Camera, metresPerPoint } from './camera';

const MAX_WIDTH = 88;

/** The longest round distance that fits the bar, and its width in points. */
export function scaleBar(camera: Camera): { label: string; width: number } {
  const longest = MAX_WIDTH * metresPerPoint(camera);
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return {
    label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
    width: (MAX_WIDTH * metres) / longest,
  };
}
