import { contract, type Fee, type Payer } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { matching, SearchBar } from '@/ui/search';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAction, useDeletion } from '@/ui/use-action';

const { fees } = contract;

export const PAID = { card: 'Paid by card', in_person: 'Paid in person', free: 'Paid' };

function PayerRow({ fee, payer: { id: memberId, name, paid } }: { fee: Fee; payer: Payer }): ReactNode {
  const record = useAction(async (state: 'cash' | 'unpaid' | 'waived') => {
    const question = {
      cash: undefined,
      unpaid: {
        title: `Take back ${name}'s payment?`,
        text:
          paid === 'card'
            ? 'It is refunded to their card, and they owe the fee again.'
            : 'They owe the fee again.',
      },
      waived: { title: `Stop asking ${name}?`, text: 'They no longer owe this fee.' },
    }[state];
    if (
      question &&
      !(await ask({ ...question, answers: { yes: paid ? 'Yes, take it back' : 'Yes, stop asking' } }))
    )
      return;
    await api(fees.record, { params: { id: fee.id, memberId }, body: { state } }).finally(() =>
      refreshed(fees.payers, fees.list),
    );
  });
  return (
    <ListRow label={name}>
      <RowText title={name} text={paid ? PAID[paid] : undefined} />
      {!paid && <Button label="Cash" icon="cash" busy={record.busy} onPress={() => record.run('cash')} />}
      <IconButton
        icon={paid ? 'undo' : 'close'}
        color="quiet"
        label={paid ? `Take back ${name}'s payment` : `Stop asking ${name}`}
        onPress={() => record.run(paid ? 'unpaid' : 'waived')}
      />
    </ListRow>
  );
}

export function PayersSheet({ fee, onClose }: { fee: Fee; onClose(): void }): ReactNode {
  const params = { id: fee.id };
  const source = useList(fees.payers, { params }, { staleTime: 0 });
  const [view, setView] = useState<'open' | 'paid'>('open');
  const [typed, setTyped] = useState('');
  const remind = useAction(async () =>
    toast(`${counted((await api(fees.remind, { params })).count, 'member')} reminded.`),
  );
  const withdraw = useDeletion(
    'Withdraw this fee?',
    'Nobody owes it any more.',
    () => api(fees.delete, { params }).then(() => refreshed(fees.list)),
    'Yes, withdraw it',
  );
  const paidCount = source.items?.filter(({ paid }) => paid).length ?? fee.paidCount;
  const open = (source.items?.length ?? fee.askedCount) - paidCount;
  const footer = (
    <Row>
      {paidCount === 0 && <Button kind="danger" label="Withdraw" onPress={withdraw.run} />}
      <Button
        kind="primary"
        icon="bell-outline"
        label="Remind the rest"
        busy={remind.busy}
        onPress={remind.run}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Sheet tall title={fee.title} onClose={onClose} footer={(open > 0 || paidCount === 0) && footer}>
      <Column style={{ paddingHorizontal: SPACE.l }}>
        <Segments<typeof view>
          label="Who"
          options={{ open: `Unpaid (${open})`, paid: `Paid (${paidCount})` }}
          value={view}
          onChange={setView}
        />
      </Column>
      <SearchBar label="Search members" value={typed} onChange={setTyped} />
      <List
        source={{
          ...source,
          items:
            source.items &&
            matching(
              source.items.filter(({ paid }) => (paid !== null) === (view === 'paid')),
              typed,
              ({ name }) => name,
            ),
        }}
        row={(payer) => <PayerRow fee={fee} payer={payer} />}
        empty={
          <Empty
            title="Nobody here"
            text={
              typed
                ? 'No name is like that.'
                : view === 'open'
                  ? 'Everyone has paid.'
                  : 'Payments appear here as they come.'
            }
          />
        }
      />
    </Sheet>
  );
}
