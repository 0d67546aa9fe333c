import {
  contract,
  type EventDetail,
  HOUR_MS,
  REGISTER_OPENS_HOURS,
  type Register,
  type SessionAnswer,
} from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { enqueue, useQueued, whenSent } from '@/data/outbox';
import { refreshed } from '@/data/reads';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { ActionRow, List, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice, Tag } from '@/ui/notice';
import { Board, Figure, Figures } from '@/ui/panels';
import { Footer, Screen } from '@/ui/screen';
import { matching, SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toastError } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAnswers, useEvent } from '../queries';
import { EmergencyButton } from './emergency-button';
import { KINDS } from './replies-screen';
import { REPLIES } from './reply-buttons';

const { takeRegister, answers, attendance } = contract.clubSessions;

whenSent(takeRegister, () => refreshed(answers, attendance));

/** The server would refuse these marks only once they are sent, which can be long after the session. */
function whyClosed({ startsAt, session }: EventDetail): string | undefined {
  if (session?.readOnly) return "The club's plan has ended, so the register can only be read.";
  const isEarly = Date.parse(startsAt) - Date.now() > REGISTER_OPENS_HOURS * HOUR_MS;
  return isEarly ? 'The register opens a day before the session.' : undefined;
}

/** Each tap goes into the outbox by itself, so a register outlasts a dead connection and a closed app. */
export function RegisterScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const event = useEvent(id).data;
  const title = event?.title ?? 'Session';
  const closed = event && whyClosed(event);
  const { data, error, refetch } = useAnswers(id, true);
  const [typed, setTyped] = useState('');
  const queued = useQueued(takeRegister).filter(({ input }) => input.params.id === id);
  const waiting = new Map(
    queued.flatMap(({ input, refusal }) =>
      refusal ? [] : input.body.marks.map(({ memberId, present }) => [memberId, present] as const),
    ),
  );
  const rows = data?.items.map((row) =>
    waiting.has(row.id) ? { ...row, present: waiting.get(row.id) ?? null } : row,
  );
  const members = rows?.filter(({ kind }) => kind !== 'taster') ?? [];
  const unmarked = members.filter(({ present }) => present === null);
  const expected = unmarked.filter(({ reply }) => reply === 'going');
  const refusal = queued.findLast((item) => item.refusal)?.refusal;

  function mark(people: SessionAnswer[], present: boolean | null): void {
    const body: Register = {
      marks: people.map((person) => ({ memberId: person.id, present })),
      takenAt: new Date().toISOString(),
    };
    const text = people.length === 1 ? (people[0]?.name ?? '') : counted(people.length, 'member');
    enqueue(
      takeRegister,
      { params: { id }, body },
      { id: randomUUID(), title: `Register: ${title}`, text },
    ).catch(toastError);
  }

  return (
    <Screen title={`Register: ${title}`}>
      <List
        reading
        source={{ items: rows && matching(rows, typed, ({ name }) => name), error, reload: refetch }}
        header={
          <Column>
            <Board>
              <Figures>
                <Figure
                  onBoard
                  label="Present"
                  reading={String(members.filter(({ present }) => present).length)}
                />
                <Figure
                  onBoard
                  label="Absent"
                  reading={String(members.filter(({ present }) => present === false).length)}
                />
                <Figure onBoard label="Unmarked" reading={String(unmarked.length)} />
              </Figures>
            </Board>
            <SearchBar label="Search members" value={typed} onChange={setTyped} />
          </Column>
        }
        row={(person) => (
          <ActionRow
            actions={
              <Row gap="xs" style={{ paddingVertical: SPACE.s, paddingRight: SPACE.s }}>
                <EmergencyButton person={person} />
                {closed && person.present !== null && (
                  <Tag tone={person.present ? 'good' : 'danger'} label={person.present ? 'Here' : 'Away'} />
                )}
                {!closed && person.kind !== 'taster' && (
                  <Row gap="xs">
                    {[true, false].map((present) => (
                      <Chip
                        key={String(present)}
                        label={present ? 'Here' : 'Away'}
                        aria-label={`${person.name} is ${present ? 'here' : 'away'}`}
                        tone={present ? 'good' : 'danger'}
                        selected={person.present === present}
                        onPress={() => mark([person], person.present === present ? null : present)}
                      />
                    ))}
                  </Row>
                )}
              </Row>
            }
          >
            <RowText
              title={person.name}
              text={[REPLIES[person.reply], KINDS[person.kind]].filter(Boolean).join(' · ')}
            />
          </ActionRow>
        )}
        empty={
          <Empty
            icon="account-group"
            title="Nobody here"
            text={typed ? 'No name is like that.' : 'This team has no players yet.'}
          />
        }
      />
      {closed ? (
        <Footer>
          <Notice icon="lock" text={closed} />
        </Footer>
      ) : (
        <Footer>
          {refusal && <Notice tone="danger" text={refusal} />}
          {expected.length > 0 && (
            <Button
              kind="primary"
              label={`Mark the ${expected.length} going as here`}
              onPress={() => mark(expected, true)}
            />
          )}
          {expected.length === 0 && unmarked.length > 0 && (
            <Button
              label={`Mark the other ${unmarked.length} as away`}
              onPress={() => mark(unmarked, false)}
            />
          )}
          <Text variant="small" color="quiet" center aria-live="polite">
            {waiting.size > 0
              ? `${counted(waiting.size, 'mark')} kept on this device until sent`
              : 'Every mark is saved'}
          </Text>
        </Footer>
      )}
    </Screen>
  );
}
