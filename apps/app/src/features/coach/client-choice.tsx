import type { ReactNode } from 'react';
import { Avatar } from '@/ui/avatar';
import { toggled } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { Column } from '@/ui/layout';
import { TickRow } from '@/ui/tick-row';
import { SPACE } from '@/ui/tokens';
import { byName, type ListedClient } from './queries';

interface Props {
  clients: ListedClient[];
  value: string[];
  onChange(ids: string[]): void;
}

/** Goes in a sheet. */
export function ClientChoice({ clients, value, onChange }: Props): ReactNode {
  return (
    <>
      <Checkbox
        label="All clients"
        checked={value.length > 0 && value.length === clients.length}
        onChange={(isAll) => onChange(isAll ? clients.map(({ id }) => id) : [])}
      />
      <Column style={{ marginHorizontal: -SPACE.l }}>
        {byName(clients).map(({ id, person }) => (
          <TickRow
            key={id}
            title={person.displayName}
            checked={value.includes(id)}
            onChange={() => onChange(toggled(value, id))}
          >
            <Avatar person={person} size={32} />
          </TickRow>
        ))}
      </Column>
    </>
  );
}
