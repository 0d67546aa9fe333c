import { contract, type Person, SPORT_NAMES, type Suggestion } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Column, ListHeading, Row } from '@/ui/layout';
import { ActionRow, RowText } from '@/ui/list';
import { SPACE } from '@/ui/tokens';
import { FollowButton } from './follow-button';

/** The name opens the profile; `children` are the row's own buttons. */
export function PersonRow({
  person,
  text,
  children,
}: {
  person: Person;
  text?: string;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionRow
      onPress={() => navigation.dispatch(StackActions.push('Person', { id: person.id }))}
      actions={
        children && (
          <Row gap="xs" style={{ paddingVertical: SPACE.s, paddingRight: SPACE.m }}>
            {children}
          </Row>
        )
      }
    >
      <Avatar person={person} />
      <RowText title={person.displayName} text={text} />
    </ActionRow>
  );
}

const reasonFor = ({ sharedEvent, sharedSport }: Suggestion): string =>
  sharedEvent
    ? `Also in ${sharedEvent}`
    : sharedSport
      ? `Also into ${SPORT_NAMES[sharedSport].toLowerCase()}`
      : 'New on Fieldday';

export function Suggestions({ most = 20 }: { most?: number }): ReactNode {
  const people = useRead(contract.search.suggestions, {}).data?.items.slice(0, most);
  if (!people?.length) return null;
  return (
    <Column>
      <ListHeading text="People to follow" />
      {people.map((person) => (
        <PersonRow key={person.id} person={person} text={reasonFor(person)}>
          <FollowButton person={person} />
        </PersonRow>
      ))}
    </Column>
  );
}
