import { type Attention, adherencePercent, contract, sumOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useServerMessage } from '@/data/live';
import { refresh } from '@/data/reads';
import { usePlanAccess } from '@/features/billing';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Figure, Figures } from '@/ui/panels';
import { Footer } from '@/ui/screen';
import { matching, SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { ClientRow } from './client-row';
import { InviteListButton } from './invite-list';
import { InviteButton, OpenInvites } from './invites';
import { useClients } from './queries';

const { coaching } = contract;
const SEARCH_FROM = 10;

/** Where a client opens, for those whose first reason isn't in their plan. */
const TAB_FOR: Partial<Record<Attention, string>> = { message: 'chat', check_in: 'goals' };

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
          <ClientRow
            client={client}
            onPress={() =>
              navigation.navigate('Client', {
                id: client.id,
                tab: client.attention[0] && TAB_FOR[client.attention[0]],
              })
            }
          />
        )}
        empty={
          all.length > 0 ? (
            <Empty title="Nobody by that name" text="Try fewer letters." />
          ) : (
            <Empty
              icon="whistle"
              title="No clients yet"
              text="Invite one with a code, a link or a QR code, or all of them from a list. They need no plan of their own."
            />
          )
        }
        footer={<OpenInvites />}
      />
      {usePlanAccess('pro') === 'full' && (
        <Footer>
          <Row wrap>
            <InviteListButton />
            <InviteButton />
          </Row>
        </Footer>
      )}
    </>
  );
}
