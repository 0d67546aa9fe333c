import type { Activity, Lines } from '@fieldday/core';
import type { ReactNode } from 'react';
import { RouteSketch } from '@/ui/charts/route-sketch';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { SPORT_LOOKS, SportTile } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { type Measured, oneLine, titleOf } from './labels';

interface Props {
  activity: Measured & Pick<Activity, 'startedAt'> & { title?: string | undefined; sketch?: Lines };
  onPress?: (() => void) | undefined;
  selected?: boolean;
  /** Stands in place of the route. */
  children?: ReactNode;
}

export function ActivityRow({ activity, onPress, selected, children }: Props): ReactNode {
  const format = useFormat();
  const { sport, sketch = [] } = activity;
  return (
    <ListRow onPress={onPress} selected={selected}>
      <SportTile sport={sport} size={40} />
      <Column fill>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {format.moment(activity.startedAt)}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {titleOf(activity)}
        </Text>
        <Text variant="small">{oneLine(format, activity)}</Text>
      </Column>
      {children ??
        (sketch.length > 0 && <RouteSketch lines={sketch} color={SPORT_LOOKS[sport][1]} size={56} />)}
    </ListRow>
  );
}
