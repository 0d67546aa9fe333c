import type { ImportOutcome } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, RowText } from '@/ui/list';
import { Tag, type Tone } from '@/ui/notice';

export const OUTCOMES: Record<ImportOutcome, { label: string; tone: Tone; text?: string }> = {
  imported: { label: 'Imported', tone: 'good' },
  duplicate: {
    label: 'Set aside',
    tone: 'info',
    text: 'Another recording of an outing that you have. Open it to keep both.',
  },
  known: { label: 'Skipped', tone: 'info', text: 'You have this one already.' },
  refused: { label: 'Refused', tone: 'danger' },
};

interface Props {
  name: string;
  outcome: ImportOutcome;
  message: string | undefined;
  activityId: string | null | undefined;
}

export function ResultRow({ name, outcome, message, activityId }: Props): ReactNode {
  const navigation = useNavigation();
  const { label, tone, text } = OUTCOMES[outcome];
  return (
    <ListRow
      onPress={activityId ? () => navigation.navigate('ActivityDetail', { id: activityId }) : undefined}
    >
      <RowText title={name} text={message || text} />
      <Tag tone={tone} label={label} />
    </ListRow>
  );
}
