import { KG_PER_POUND, METRES_PER_MILE, type Sport, traitsOf } from '@fieldday/core';

/** A value and its unit, which a scoreboard sets in different sizes. */
export interface Reading {
  value: string;
  unit: string;
}

export const spoken = ({ value, unit }: Reading): string => (unit ? `${value} ${unit}` : value);

export interface Unit {
  name: string;
  /** How many metres or kilograms one of it is. */
  size: number;
  /** How many are worth showing in a field, if not two. */
  decimals?: number;
}

export interface Measures {
  units: Record<'length' | 'height' | 'weight', Unit>;
  decimalMark: '.' | ',';
  number(value: number, decimals?: number): string;
  /** "6.21 mi". A swim is told in metres or yards. */
  length(metres: number, sport?: Sport | null): Reading;
  lengthUnit(sport: Sport | null | undefined): Unit;
  height(metres: number): Reading;
  weight(kg: number): Reading;
  /** The stretch over which the sport's pace is timed. */
  paceMetres(sport: Sport): number;
  /** "5:00 /km" or "27.5 km/h", as the sport has it. */
  tempo(sport: Sport, metresPerSec: number): Reading;
}

const METRES_PER_YARD = 0.9144;
const SLOWEST_PACE_SEC = 6000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "4:05" or "26:40:00". Rounding comes first, so that seconds never reach 60. */
export function stopwatch(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** "45 s", "50 min" or "2 h 5 min". */
export function timeSpent(seconds: number): string {
  if (seconds > 0 && seconds < 59.5) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export function createMeasures({ locale, miles }: { locale: string; miles: boolean }): Measures {
  const formats = [0, 1, 2].map(
    (maximumFractionDigits) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const number = (value: number, decimals = 0): string => formats[decimals]?.format(value) ?? '';
  const units = miles
    ? {
        length: { name: 'mi', size: METRES_PER_MILE },
        height: { name: 'ft', size: METRES_PER_YARD / 3 },
        weight: { name: 'lb', size: KG_PER_POUND, decimals: 1 },
      }
    : { length: { name: 'km', size: 1000 }, height: { name: 'm', size: 1 }, weight: { name: 'kg', size: 1 } };
  const pool = miles ? { name: 'yd', size: METRES_PER_YARD } : units.height;
  const inUnit = (value: number, { name, size }: Unit, decimals: number): Reading => ({
    value: number(value / size, decimals),
    unit: name,
  });
  const lengthUnit = (sport: Sport | null | undefined): Unit => (sport === 'swimming' ? pool : units.length);
  const paces = {
    speed: units.length,
    pace: units.length,
    swim: { name: `100 ${pool.name}`, size: 100 * pool.size },
    row: { name: '500 m', size: 500 },
  };

  return {
    units,
    decimalMark: number(0.5, 1).includes(',') ? ',' : '.',
    number,
    lengthUnit,
    length(metres, sport) {
      const unit = lengthUnit(sport);
      return inUnit(
        metres,
        unit,
        unit === pool || metres >= 1000 * unit.size ? 0 : metres >= 100 * unit.size ? 1 : 2,
      );
    },
    height: (metres) => inUnit(metres, units.height, 0),
    weight: (kg) => inUnit(kg, units.weight, miles ? 1 : 2),
    paceMetres: (sport) => paces[traitsOf(sport).tempo ?? 'speed'].size,
    tempo(sport, metresPerSec) {
      const { tempo = 'speed' } = traitsOf(sport);
      if (tempo === 'speed')
        return { value: number((metresPerSec * 3600) / units.length.size, 1), unit: miles ? 'mph' : 'km/h' };
      const seconds = paces[tempo].size / metresPerSec;
      return {
        value: seconds > 0 && seconds < SLOWEST_PACE_SEC ? stopwatch(seconds) : '–',
        unit: `/${paces[tempo].name}`,
      };
    },
  };
}
