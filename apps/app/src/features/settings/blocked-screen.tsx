import { contract, type Person } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshEverything, useList } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { List, ListRow, RowText } from '@/ui/list';
import { Empty } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { SettingsPage } from './settings-frame';

const { blocked, unblock } = contract.people;

function BlockedRow({ person }: { person: Person }): ReactNode {
  const lift = useAction(() => api(unblock, { params: { id: person.id } }).then(refreshEverything));
  return (
    <ListRow>
      <Avatar person={person} />
      <RowText title={person.displayName} />
      <Button kind="plain" label="Unblock" busy={lift.busy} onPress={lift.run} />
    </ListRow>
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <SettingsPage>
      <List
        source={useList(blocked, {})}
        row={(person) => <BlockedRow person={person} />}
        empty={
          <Empty
            icon="account-cancel"
            title="You've blocked nobody"
            text="You can block someone from their profile."
          />
        }
      />
    </SettingsPage>
  );
}
