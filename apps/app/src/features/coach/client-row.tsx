import type { Attention, CoachedClient } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { Tag, type Tone } from '@/ui/notice';
import { Ring } from '@/ui/progress';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

const REASONS: Record<Attention, { label: string; tone: Tone }> = {
  message: { label: 'Unread', tone: 'info' },
  check_in: { label: 'Check-in to answer', tone: 'info' },
  missing_sessions: { label: 'Missing sessions', tone: 'danger' },
  quiet: { label: 'Gone quiet', tone: 'danger' },
  nothing_planned: { label: 'Nothing planned', tone: 'info' },
};

const SHOWN_DAYS = 14;

/** A mark for each day that something was due: filled when done, hollow when missed. */
export function DayMarks({ marks }: { marks: boolean[] }): ReactNode {
  const { good, danger } = useColors();
  return (
    <Row
      accessible
      role="img"
      aria-label={`${marks.filter(Boolean).length} of ${marks.length} done`}
      style={{ gap: 3 }}
    >
      {[...marks.entries()].slice(-SHOWN_DAYS).map(([index, isDone]) => (
        <View
          key={index}
          style={{
            width: 9,
            height: 9,
            borderWidth: 1.5,
            borderColor: isDone ? good : danger,
            backgroundColor: isDone ? good : undefined,
          }}
        />
      ))}
    </Row>
  );
}

export function AdherenceRing({
  client: { adherencePercent, attention },
}: {
  client: CoachedClient;
}): ReactNode {
  const { good, danger } = useColors();
  return (
    <Ring
      label="Adherence"
      share={adherencePercent / 100}
      color={attention.includes('missing_sessions') ? danger : good}
      size={52}
    />
  );
}

export function ClientRow({ client, onPress }: { client: CoachedClient; onPress(): void }): ReactNode {
  const format = useFormat();
  const isWide = useWide();
  const { person, recent, attention, unreadCount, lastActivityAt } = client;
  const trained = (
    <Text variant="small" color="quiet">
      {lastActivityAt
        ? `Last trained ${format.ago(lastActivityAt).replace(/^(Just|Yes|Tod)/, (word) => word.toLowerCase())}`
        : 'No activity yet'}
    </Text>
  );
  const tags = attention.map((reason) => (
    <Tag
      key={reason}
      {...REASONS[reason]}
      {...(reason === 'message' && { label: `${unreadCount} unread` })}
    />
  ));
  const marks = recent.length > 0 && <DayMarks marks={recent} />;
  return (
    <ListRow onPress={onPress}>
      <Avatar person={person} size={44} />
      <Column fill gap="xs">
        <Text variant="strong">{person.displayName}</Text>
        {!isWide && trained}
        {!isWide && marks}
        {!isWide && tags.length > 0 && (
          <Row wrap gap="xs">
            {tags}
          </Row>
        )}
      </Column>
      {isWide && (
        <>
          <Row wrap gap="xs" style={{ flex: 1.5 }}>
            {tags}
          </Row>
          <Column style={{ width: 220 }}>{trained}</Column>
          <Column style={{ width: 180 }}>{marks}</Column>
        </>
      )}
      <AdherenceRing client={client} />
    </ListRow>
  );
}
