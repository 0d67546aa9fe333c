import { type Sport, type TrackView, traitsOf } from '@fieldday/core';
import { type ReactNode, useMemo } from 'react';
import { type Axis, axisOver } from '@/ui/charts/axes';
import { LineChart } from '@/ui/charts/line-chart';
import type { Line } from '@/ui/charts/plot';
import type { Format } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { spoken, stopwatch } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { SPORT_LOOKS } from '@/ui/sports';
import { Text } from '@/ui/text';
import { SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { tempoName } from './labels';

interface Chart {
  name: string;
  unit: string;
  lines: [Line];
  axis: Axis;
  tick(value: number): string;
}

const known = (values: (number | null)[]): number[] => values.filter((value) => value !== null);

function tempoChart(format: Format, sport: Sport, speeds: (number | null)[]): Chart {
  const { tempo = 'speed', movingSpeed } = traitsOf(sport);
  const color = SPORT_LOOKS[sport][1];
  const about = { name: tempoName(sport), unit: format.tempo(sport, 1).unit };
  if (tempo === 'speed') {
    const values = speeds.map((speed) => speed && (speed * 3600) / format.units.length.size);
    return {
      ...about,
      lines: [{ color, values }],
      axis: axisOver([0, ...known(values)]),
      tick: (value) => format.number(value, 1),
    };
  }
  // Below zero, so that faster is higher. A stop would stretch the axis without end, so the slowest twentieth is off it.
  const values = speeds.map((speed) =>
    speed && speed > movingSpeed ? -format.paceMetres(sport) / speed : null,
  );
  const sorted = known(values).sort((a, b) => a - b);
  return {
    ...about,
    lines: [{ color, values }],
    axis: axisOver(sorted.slice(sorted.length / 20), { isTime: true }),
    tick: (value) => stopwatch(-value),
  };
}

function chartsOf(format: Format, sport: Sport, series: TrackView['series']): Chart[] {
  const plain = (
    name: string,
    unit: string,
    color: string,
    readings: (number | null)[],
    scale = 1,
    span = 0,
  ): Chart => {
    const values = readings.map((value) => value && value * scale);
    const axis = axisOver([...known(values), Math.min(...known(values)) + span]);
    return { name, unit, lines: [{ color, values }], axis, tick: (value) => format.number(value) };
  };
  const isOnFoot = traitsOf(sport).family === 'foot';
  const { height } = format.units;
  return [
    tempoChart(format, sport, series.speed),
    plain('Heart rate', 'bpm', SERIES.red, series.heartRate, 1, 20),
    plain('Power', 'W', SERIES.violet, series.power, 1, 20),
    plain(
      'Elevation',
      height.name,
      SERIES.slate,
      series.speed.length > 0 ? series.altitude : [],
      1 / height.size,
      30,
    ),
    // Devices count one leg.
    plain('Cadence', isOnFoot ? 'spm' : 'rpm', SERIES.teal, series.cadence, isOnFoot ? 2 : 1, 20),
  ].filter(({ lines: [{ values }] }) => known(values).length > 1);
}

interface Props {
  sport: Sport;
  series: TrackView['series'];
  cursor: number | undefined;
  onCursor(index: number | undefined): void;
}

/** Pace, heart rate, power, elevation and cadence, under one cursor. */
export function TrackCharts({ sport, series, cursor, onCursor }: Props): ReactNode {
  const format = useFormat();
  const charts = useMemo(() => chartsOf(format, sport, series), [format, sport, series]);
  const metres = series.metres.at(-1) ?? 0;
  const positions = metres > 0 ? series.metres : series.sec;
  const unit = metres > 0 ? format.lengthUnit(sport) : { name: 'min', size: 60 };
  const end = (positions.at(-1) ?? 0) / unit.size;
  const marks = axisOver([0, end], { steps: 5 })
    .ticks.filter((tick) => tick > 0 && tick < 0.97 * end)
    .map((tick): [number, string] => [tick * unit.size, `${format.number(tick, 2)} ${unit.name}`]);
  if (charts.length === 0) return null;
  const where =
    cursor === undefined
      ? ''
      : [
          metres > 0 && spoken(format.length(series.metres[cursor] ?? 0, sport)),
          stopwatch(series.sec[cursor] ?? 0),
        ]
          .filter(Boolean)
          .join(' · ');
  return (
    <Panel title="Along the way" action={<Text variant="smallStrong">{where} </Text>}>
      {charts.map(({ name, unit, ...chart }) => {
        const { values } = chart.lines[0];
        const value = cursor === undefined ? null : (values[cursor] ?? null);
        return (
          <Column key={name}>
            <Row style={{ justifyContent: 'space-between' }}>
              <Text variant="smallStrong">{name}</Text>
              <Text
                variant={value === null ? 'small' : 'smallStrong'}
                color={value === null ? 'quiet' : 'text'}
              >
                {value === null ? unit : `${chart.tick(value)} ${unit}`}
              </Text>
            </Row>
            <LineChart
              {...chart}
              dense
              label={`${name}, from ${chart.tick(Math.min(...known(values)))} to ${chart.tick(Math.max(...known(values)))} ${unit}`}
              positions={positions}
              marks={marks}
              cursor={cursor}
              onCursor={onCursor}
              height={88}
            />
          </Column>
        );
      })}
    </Panel>
  );
}
