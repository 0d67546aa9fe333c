import type { LatLng } from '@fieldday/core';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SEXAGESIMAL = /^([+-]?)(\d+)[°º]([0-5]?\d(?:\.\d+)?)['′’](?:([0-5]?\d(?:\.\d+)?)(?:["″”]|''))?$/;

/** "47.14", "47,14", "47.14° N" or "47°08'24"N". Degrees have no thousands, so a comma is never ambiguous. */
function degreesIn(written: string, [positive, negative]: 'NS' | 'EW'): number | undefined {
  const text = written.replace(/^'|\s/g, '').replace(/[−–]/, '-').replaceAll(',', '.').toUpperCase();
  const side = [text[0], text.at(-1)].find((letter) => letter === positive || letter === negative);
  const figure = side ? text.replace(side, '') : text;
  if (side && figure.startsWith('-')) return undefined;
  const sign = side === negative ? -1 : 1;
  const plain = figure.replace(/[°º]$/, '');
  if (DECIMAL.test(plain)) return sign * Number(plain);
  const [, minus, degrees, minutes, seconds = 0] = SEXAGESIMAL.exec(figure) ?? [];
  if (!degrees) return undefined;
  return (minus === '-' ? -1 : sign) * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Why this is no place on Earth, if it isn't. */
export function faultIn({ lat, lng }: LatLng): string | undefined {
  if (Math.abs(lat) > 180 || Math.abs(lng) > 180)
    return `The position ${lat}, ${lng} isn't in degrees. Convert it to WGS 84 (EPSG:4326).`;
  if (Math.abs(lat) > 90) return `The latitude ${lat} is past a pole. Latitude and longitude may be swapped.`;
  return lat === 0 && lng === 0 ? 'The position is 0, 0, which stands for an unknown one.' : undefined;
}

/** The position, or a sentence on why there is none. */
export function positionIn(latitude: string, longitude: string): LatLng | string {
  const [lat, lng] = [degreesIn(latitude, 'NS'), degreesIn(longitude, 'EW')];
  const fault = (name: string, text: string): string =>
    text
      ? `The ${name} ${JSON.stringify(text.slice(0, 40))} isn't a number of degrees.`
      : `The ${name} is missing.`;
  if (lat === undefined) return fault('latitude', latitude);
  if (lng === undefined) return fault('longitude', longitude);
  return { lat, lng };
}

/** Both in one cell: "47.14, 9.52", "47,14; 9,52", or "POINT (9.52 47.14)", which has the longitude first. */
export function positionInPair(text: string): LatLng | string {
  const [, lng, lat] = /^POINT ?\( ?(\S+) (\S+) ?\)$/i.exec(text) ?? [];
  if (lng && lat) return positionIn(lat, lng);
  const halves = [';', ', ', ' ', ','].map((mark) => text.replace(/^\(|\)$/g, '').split(mark));
  const [first, second] = halves.find(({ length }) => length === 2) ?? [];
  if (first && second) return positionIn(first, second);
  return `The position ${JSON.stringify(text.slice(0, 40))} isn't a latitude and a longitude.`;
}

const wrapped = (lng: number): number => (lng > 180 ? lng - 360 : lng < -180 ? lng + 360 : lng);

/** The middle of the box around the points, also across the 180° meridian. */
export function centreOf(points: LatLng[]): LatLng | undefined {
  const [first] = points;
  if (!first) return undefined;
  const impossible = points.find(({ lng }) => Math.abs(lng) > 180);
  if (impossible) return impossible;
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lng } of points) {
    const offset = wrapped(lng - first.lng);
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    [west, east] = [Math.min(west, offset), Math.max(east, offset)];
  }
  return { lat: (south + north) / 2, lng: wrapped(first.lng + (west + east) / 2) };
}
