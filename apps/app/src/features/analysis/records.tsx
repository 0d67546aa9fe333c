import { type Records, SPORT_NAMES } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { effortName } from '@/features/activities';
import { ListRow, RowText } from '@/ui/list';
import { spoken, stopwatch } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

export function RecordList({
  records: { sport, distanceM, durationSec, ascentM, bestEfforts },
}: {
  records: Records;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const rows = [
    distanceM && { ...distanceM, name: 'Farthest', text: spoken(format.length(distanceM.value, sport)) },
    durationSec && { ...durationSec, name: 'Longest', text: stopwatch(durationSec.value) },
    ascentM && { ...ascentM, name: 'Most ascent', text: spoken(format.height(ascentM.value)) },
    ...bestEfforts.map((best) => ({
      ...best,
      name: `Fastest ${effortName(best.distanceM).toLowerCase()}`,
      text: stopwatch(best.durationSec),
    })),
  ].filter((row) => row !== null);
  if (!sport || rows.length === 0) return null;
  return (
    <Panel flush title={`Records · ${SPORT_NAMES[sport]}`}>
      {rows.map(({ name, text, activityId, startedAt }) => (
        <ListRow key={name} onPress={() => navigation.navigate('ActivityDetail', { id: activityId })}>
          <RowText title={name} text={format.day(format.local(startedAt))} />
          <Text variant="heading">{text}</Text>
        </ListRow>
      ))}
    </Panel>
  );
}
