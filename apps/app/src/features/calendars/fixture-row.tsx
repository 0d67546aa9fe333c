import type { FixtureOutcome, FixtureResult } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import { Tag, type Tone } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

const OUTCOMES: Record<FixtureOutcome, { label: string; tone?: Tone }> = {
  added: { label: 'New', tone: 'good' },
  updated: { label: 'Changed', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  unchanged: { label: 'Unchanged' },
  skipped: { label: 'Skipped' },
  refused: { label: 'Refused', tone: 'danger' },
};

/** Such as "12 new, 1 changed". */
export const tally = (results: FixtureResult[]): string =>
  Object.entries(OUTCOMES)
    .flatMap(([outcome, { label }]) => {
      const { length } = results.filter((result) => result.outcome === outcome);
      return length > 0 ? `${length}\u00a0${label.toLowerCase()}` : [];
    })
    .join(', ');

export function FixtureRow({ result }: { result: FixtureResult }): ReactNode {
  const { line, title, startsAt, placeName, outcome, message, eventId } = result;
  const navigation = useNavigation();
  const format = useFormat();
  const { label, tone } = OUTCOMES[outcome];
  const facts = [startsAt && format.moment(startsAt), placeName].filter(Boolean).join(' · ');
  return (
    <ListRow onPress={eventId ? () => navigation.navigate('Event', { id: eventId }) : undefined}>
      <Column fill>
        <Text variant="strong" color={tone ? undefined : 'quiet'}>
          {title}
        </Text>
        {facts ? (
          <Text variant="small" color={tone ? undefined : 'quiet'}>
            {facts}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={outcome === 'refused' ? 'danger' : 'quiet'}>
            {outcome === 'refused' ? `Line ${line}: ${message}` : message}
          </Text>
        ) : null}
      </Column>
      {tone ? (
        <Tag label={label} tone={tone} />
      ) : (
        <Text variant="label" color="quiet">
          {label}
        </Text>
      )}
    </ListRow>
  );
}
