import { adherencePercent, type CoachedClient, contract, sumOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useServerMessage } from '@/data/live';
import { refresh, useList } from '@/data/reads';
import { usePlanAccess } from '@/features/billing';
import { Column } from '@/ui/layout';
import { List, type ListSource } from '@/ui/list';
import { Figure, Figures } from '@/ui/panels';
import { Footer } from '@/ui/screen';
import { matching, SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { ClientRow } from './client-row';
import { InviteButton, OpenInvites } from './invites';

const { coaching } = contract;
const SEARCH_FROM = 10;

export function useClients(): ListSource<CoachedClient & { id: string }> {
  const source = useList(coaching.clients, {}, { staleTime: 0 });
  return { ...source, items: source.items?.map((client) => ({ ...client, id: client.userId })) };
}

export function ClientsView(): ReactNode {
  const navigation = useNavigation();
  const source = useClients();
  const [typed, setTyped] = useState('');
  useServerMessage(
    ({ type }) =>
      (type === 'notification' || type === 'thread') && refresh(coaching.clients, coaching.invites),
  );
  const all = source.items ?? [];
  return (
    <>
      <List
        wide
        source={{
          ...source,
          items: source.items && matching(all, typed, ({ person }) => person.displayName),
        }}
        header={
          <>
            {all.length > 0 && (
              <Column style={{ padding: SPACE.l }}>
                <Figures>
                  <Figure label="Clients" reading={String(all.length)} />
                  <Figure
                    label="Need you"
                    reading={String(all.filter(({ attention }) => attention.length > 0).length)}
                  />
                  <Figure
                    label="Adherence"
                    reading={{
                      value: String(
                        adherencePercent(
                          sumOf(all, ({ done }) => done),
                          sumOf(all, ({ missed }) => missed),
                        ),
                      ),
                      unit: '%',
                    }}
                  />
                </Figures>
              </Column>
            )}
            {all.length >= SEARCH_FROM && (
              <SearchBar label="Search clients" value={typed} onChange={setTyped} />
            )}
          </>
        }
        row={(client) => (
          <ClientRow client={client} onPress={() => navigation.navigate('Client', { id: client.id })} />
        )}
        empty={
          all.length > 0 ? (
            <Empty title="Nobody by that name" text="Try fewer letters." />
          ) : (
            <Empty
              icon="whistle"
              title="No clients yet"
              text="Invite one with a code, a link or a QR code. They need no plan of their own."
            />
          )
        }
        footer={<OpenInvites />}
      />
      {usePlanAccess('pro') === 'full' && (
        <Footer>
          <InviteButton />
        </Footer>
      )}
    </>
  );
}
