import type { EventFacts } from '@fieldday/core';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';

interface Props {
  event: Pick<EventFacts, 'capacity' | 'joinedCount'>;
  onBoard?: boolean;
}

/** A lamp for each seat, lit when it is taken. In a large event one lamp stands for several. */
export function Lamps({ event: { capacity, joinedCount }, onBoard }: Props): ReactNode {
  const colors = useColors();
  const [most, width, height, gap] = onBoard ? [12, 7, 14, 3] : [10, 4, 10, 2];
  const lamps = Math.min(capacity, most);
  // The last lamp lights only when the event is full, and the first as soon as anyone is in.
  const lit =
    joinedCount === capacity ? lamps : Math.min(lamps - 1, Math.ceil((joinedCount / capacity) * lamps));
  const draw = (from: number, to: number): string =>
    Array.from(
      { length: to - from },
      (_, n) => `M${(from + n) * (width + gap)} 0h${width}v${height}h${-width}z`,
    ).join('');
  return (
    <Svg aria-hidden width={lamps * (width + gap) - gap} height={height} style={{ flexShrink: 0 }}>
      <Path d={draw(0, lit)} fill={onBoard ? colors.amber : colors.text} />
      {lit < lamps && <Path d={draw(lit, lamps)} fill={onBoard ? colors.boardRule : colors.rule} />}
    </Svg>
  );
}
