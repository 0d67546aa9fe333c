import { contract, type Session } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refresh, useList } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { List, ListRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Empty } from '@/ui/states';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { SettingsPage } from './settings-frame';

const { sessions, endSession } = contract.auth;

function DeviceRow({
  session: { id, deviceName, current, createdAt, lastSeenAt },
}: {
  session: Session;
}): ReactNode {
  const format = useFormat();
  const end = useAction(async () => {
    if (
      !(await ask({
        title: `Sign out ${deviceName}?`,
        text: 'It will need your password again.',
        answers: { out: 'Sign it out' },
      }))
    )
      return;
    await api(endSession, { params: { id } });
    refresh(sessions);
  });
  return (
    <ListRow>
      <Icon name="cellphone" color="quiet" />
      <RowText
        title={deviceName}
        text={`Signed in: ${format.moment(createdAt)}\nLast used: ${format.day(format.local(lastSeenAt))}`}
      />
      {current ? (
        <Tag tone="good" label="This device" />
      ) : (
        <Button kind="plain" label="Sign out" onPress={end.run} />
      )}
    </ListRow>
  );
}

export function DevicesScreen(): ReactNode {
  return (
    <SettingsPage>
      <List
        source={useList(sessions, {})}
        row={(session) => <DeviceRow session={session} />}
        empty={<Empty title="No devices" text="Nothing is signed in." />}
      />
    </SettingsPage>
  );
}
