import { type ClubSummary, SPORT_NAMES } from '@fieldday/core';
import type { ReactNode } from 'react';
import { ClubLogo } from '@/ui/avatar';
import { ListRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';

export const ROLES = { owner: 'Owner', staff: 'Staff', member: 'Member' };
const WAITING: Partial<Record<string, string>> = { invited: 'Invited', pending: 'Asked' };

export function ClubRow({ club, onPress }: { club: ClubSummary; onPress(): void }): ReactNode {
  const tag = club.myRole ? ROLES[club.myRole] : WAITING[club.myStatus ?? ''];
  return (
    <ListRow onPress={onPress}>
      <ClubLogo club={club} size={44} />
      <RowText
        title={club.name}
        text={`${club.sports.map((sport) => SPORT_NAMES[sport]).join(', ')} · ${club.address}`}
      />
      <Tag tone={tag ? 'good' : 'info'} label={tag ?? 'Club'} />
    </ListRow>
  );
}
