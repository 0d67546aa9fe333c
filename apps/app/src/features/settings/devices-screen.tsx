import { contract, type Session } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { List, ListRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Footer } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useFormat } from '@/ui/use-format';
import { useProof } from './proof-sheet';
import { SettingsPage } from './settings-frame';

const { sessions, endSession, endOtherSessions } = contract.auth;

function DeviceRow({
  session: { deviceName, current, createdAt, lastSeenAt },
  onEnd,
}: {
  session: Session;
  onEnd(): void;
}): ReactNode {
  const format = useFormat();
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
        <Button kind="plain" label="Sign out" onPress={onEnd} />
      )}
    </ListRow>
  );
}

export function DevicesScreen(): ReactNode {
  const source = useList(sessions, {});
  const { withProof, proofSheet } = useProof();
  const end = ({ id, deviceName }: Session): void =>
    withProof({
      title: `Sign out ${deviceName}?`,
      text: 'It will have to sign in again.',
      action: 'Sign it out',
      kind: 'danger',
      withoutCode: true,
      run: (body) => api(endSession, { params: { id }, body }).then(() => refreshed(sessions)),
    });
  const endOthers = (): void =>
    withProof({
      title: 'Sign out every other device?',
      text: 'They will have to sign in again.',
      action: 'Sign them out',
      kind: 'danger',
      withoutCode: true,
      run: (body) => api(endOtherSessions, { body }).then(() => refreshed(sessions)),
    });
  return (
    <SettingsPage>
      {proofSheet}
      <List
        source={source}
        row={(session) => <DeviceRow session={session} onEnd={() => end(session)} />}
        empty={<Empty title="No devices" text="Nothing is signed in." />}
      />
      {(source.items?.length ?? 0) > 2 && (
        <Footer>
          <Button label="Sign out every other device" onPress={endOthers} />
        </Footer>
      )}
    </SettingsPage>
  );
}
