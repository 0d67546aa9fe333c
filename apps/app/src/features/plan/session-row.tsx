import { contract, isHard } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { refreshTraining } from '@/data/training';
import type { Format } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { counted, spoken, timeSpent } from '@/ui/measures';
import { Tag } from '@/ui/notice';
import { SportTile } from '@/ui/sports';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { TickMark } from '@/ui/tick-row';
import { TARGET } from '@/ui/tokens';
import { type Action, useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { markDone, type PlannedSession } from './queries';

export function aimOf(format: Format, session: PlannedSession): string {
  const { day, time, distanceM, durationSec, sport, items } = session;
  return [
    time && format.clock(format.local(`${day}T${time}`)),
    distanceM && spoken(format.length(distanceM, sport)),
    durationSec && timeSpent(durationSec),
    items.length > 0 && counted(items.length, 'exercise'),
    isHard(session) && 'Hard',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StatusTag({
  session: { status, completedAt, isPending },
}: {
  session: PlannedSession;
}): ReactNode {
  if (isPending) return <Tag label="Done · pending" />;
  if (status === 'missed')
    return <Tag tone={completedAt ? 'info' : 'danger'} label={completedAt ? 'Done late' : 'Missed'} />;
  return status === 'done' ? <Tag tone="good" label="Done" /> : null;
}

export function useToggleDone(session: PlannedSession): Action {
  return useAction(async () => {
    if (session.isPending) return;
    await (session.completedAt
      ? api(contract.plan.reopen, { params: { id: session.id } }).then(refreshTraining)
      : markDone(session));
  });
}

export const entryStyle = (stacked = false): ViewStyle => ({
  minHeight: TARGET,
  gap: stacked ? 6 : 12,
  ...(!stacked && { flexDirection: 'row', alignItems: 'center' }),
});

/** `stacked` is for a narrow column of a week. */
export function SessionRow({ session, stacked }: { session: PlannedSession; stacked?: boolean }): ReactNode {
  const navigation = useNavigation();
  const { id, title, sport, completedAt, assignedById } = session;
  const isMine = useSession((state) => state.session?.userId === session.userId);
  const toggle = useToggleDone(session);
  const aim = [aimOf(useFormat(), session), assignedById && isMine && 'From your coach']
    .filter(Boolean)
    .join(' · ');
  const check = isMine && (
    <Tap
      role="checkbox"
      aria-checked={completedAt !== null}
      aria-label={`${title} done`}
      onPress={() => toggle.busy || toggle.run()}
      style={{
        width: TARGET,
        height: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        ...(stacked && { position: 'absolute', top: -8, right: -8 }),
      }}
    >
      <TickMark checked={completedAt !== null} />
    </Tap>
  );
  return (
    <Row gap="xs">
      <Tap onPress={() => navigation.navigate('Session', { id })} style={[entryStyle(stacked), { flex: 1 }]}>
        <SportTile sport={sport ?? 'other'} size={stacked ? 28 : 36} />
        <Column fill={!stacked} style={{ alignItems: 'flex-start' }}>
          <Text variant={stacked ? 'smallStrong' : 'strong'} numberOfLines={stacked ? 4 : 2}>
            {title}
          </Text>
          {aim ? (
            <Text variant="small" color="quiet">
              {aim}
            </Text>
          ) : null}
          {(!isMine || session.status !== 'done' || session.isPending) && <StatusTag session={session} />}
        </Column>
      </Tap>
      {check}
    </Row>
  );
}
