import { type ActivityDetail, type Sport, sumOf, type TrackView } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { spoken, stopwatch } from '@/ui/measures';
import { Tag } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { ProgressBar } from '@/ui/progress';
import { SPORT_LOOKS } from '@/ui/sports';
import { Text } from '@/ui/text';
import { SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { effortName, tempoName } from './labels';

const FIRST_SPLITS = 15;

function Cell({
  width,
  heading,
  end,
  children,
}: {
  width: number;
  heading?: boolean;
  end?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Text
      variant={heading ? 'label' : 'small'}
      color={heading ? 'quiet' : 'text'}
      style={{ minWidth: width, textAlign: end ? 'right' : 'left' }}
    >
      {children}
    </Text>
  );
}

export function Splits({ sport, splits: both }: { sport: Sport; splits: TrackView['splits'] }): ReactNode {
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { length, height } = format.units;
  const splits = (format.region.miles ? both.mile : both.km).map((split, index) => ({
    ...split,
    index,
    speed: split.distanceM / (split.durationSec || 1),
  }));
  const fastest = Math.max(...splits.map(({ speed }) => speed));
  const [hasRise, hasHr] = [splits.some(({ riseM }) => riseM !== null), splits.some(({ avgHr }) => avgHr)];
  if (splits.length === 0) return null;
  return (
    <Panel title="Splits">
      <Column gap="xs">
        <Row>
          <Cell heading width={32}>
            {length.name}
          </Cell>
          <Column fill>
            <Cell heading width={48}>
              {tempoName(sport)}
            </Cell>
          </Column>
          {hasRise && (
            <Cell heading end width={40}>
              {height.name}
            </Cell>
          )}
          {hasHr && (
            <Cell heading end width={36}>
              bpm
            </Cell>
          )}
        </Row>
        {splits
          .slice(0, showsAll ? undefined : FIRST_SPLITS)
          .map(({ index, distanceM, speed, riseM, avgHr }) => (
            <Row key={index}>
              <Cell width={32}>
                {distanceM < 0.995 * length.size ? format.number(distanceM / length.size, 2) : index + 1}
              </Cell>
              <Cell width={44}>{format.tempo(sport, speed).value}</Cell>
              <Column fill>
                <ProgressBar
                  label={`Speed of split ${index + 1}`}
                  share={speed / fastest}
                  color={SPORT_LOOKS[sport][1]}
                  height={12}
                />
              </Column>
              {hasRise && (
                <Cell end width={40}>
                  {riseM === null ? '' : `${riseM > 0 ? '+' : ''}${format.height(riseM).value}`}
                </Cell>
              )}
              {hasHr && (
                <Cell end width={36}>
                  {avgHr}
                </Cell>
              )}
            </Row>
          ))}
      </Column>
      {!showsAll && splits.length > FIRST_SPLITS && (
        <Button label={`Show all ${splits.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Panel>
  );
}

const ZONES = [
  ['Recovery', SERIES.slate],
  ['Endurance', SERIES.blue],
  ['Tempo', SERIES.teal],
  ['Threshold', SERIES.orange],
  ['Maximum', SERIES.red],
] as const;

export function Zones({ zoneSec }: { zoneSec: number[] }): ReactNode {
  const total = sumOf(zoneSec, (seconds) => seconds);
  return (
    <Panel title="Time in heart-rate zones">
      <Column gap="xs">
        {ZONES.map(([name, color], zone) => (
          <Row key={name}>
            <Cell width={96}>
              {zone + 1} {name}
            </Cell>
            <Column fill>
              <ProgressBar
                label={`Share of zone ${zone + 1}`}
                share={(zoneSec[zone] ?? 0) / total}
                color={color}
                height={12}
              />
            </Column>
            <Cell end width={56}>
              {stopwatch(zoneSec[zone] ?? 0)}
            </Cell>
          </Row>
        ))}
      </Column>
    </Panel>
  );
}

export function BestEfforts({
  sport,
  bestEfforts,
}: Pick<ActivityDetail, 'sport' | 'bestEfforts'>): ReactNode {
  const format = useFormat();
  return (
    <Panel title="Best efforts">
      <Column gap="s">
        {bestEfforts.map(({ distanceM, durationSec, isRecord }) => (
          <Row key={distanceM}>
            <Row fill>
              <Text variant="smallStrong">{effortName(distanceM)}</Text>
              {isRecord && <Tag tone="good" label="Record" />}
            </Row>
            <Cell end width={56}>
              {stopwatch(durationSec)}
            </Cell>
            <Cell end width={88}>
              {spoken(format.tempo(sport, distanceM / durationSec))}
            </Cell>
          </Row>
        ))}
      </Column>
    </Panel>
  );
}
