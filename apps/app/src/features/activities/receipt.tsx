import { contract, type Person, type Receipt } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed, useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import type { Format } from '@/ui/format';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { counted, spoken, timeSpent } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { titleOf } from './labels';

const { week } = contract;

const FACES = 6;

const REGISTER = {
  automatic: " You're marked present in the club's register.",
  staff: " The staff's mark in the register stands.",
  unmarked: ' The register is left to the staff.',
};

const PROOFS = {
  route: 'The times overlap, and your route passes the place.',
  time: "You had a spot at that time. With no route, the place wasn't checked.",
};

type Line = [icon: IconName, what: string, why?: string];

function linesOf(format: Format, { session, event, goals, gear, sport }: Receipt): Line[] {
  const length = (metres: number): string => spoken(format.length(metres, sport));
  const amounts = { distance: length, duration: timeSpent, sessions: (n: number) => counted(n, 'session') };
  const lines: (Line | null)[] = [
    session && ['calendar-check', `Completed ${session.title}`, 'It was in your plan.'],
    event && [
      'map-marker',
      `You were at ${event.title}`,
      PROOFS[event.proof] + (event.register ? REGISTER[event.register] : ''),
    ],
    ...goals.map(
      ({ title, metric, added, percent }): Line => [
        'flag-checkered',
        `${amounts[metric](added)} towards ${title || 'your goal'}, now at ${percent} %`,
      ],
    ),
    gear && ['shoe-sneaker', `${gear.addedM ? length(gear.addedM) : 'One use'} added to ${gear.name}`],
  ];
  return lines.filter((line) => line !== null);
}

function companyLine([first, ...others]: Person[]): Line[] {
  const more = others.length > 0 ? ` and ${counted(others.length, 'other')}` : '';
  return first ? [['account-group', `Played with ${first.displayName}${more}`]] : [];
}

function PlayedWith({ people, eventId }: { people: Person[]; eventId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Played with">
      <Row wrap style={{ columnGap: SPACE.l, rowGap: 0 }}>
        {people.slice(0, FACES).map((person) => (
          <Tap
            key={person.id}
            onPress={() => navigation.navigate('Person', { id: person.id })}
            style={{
              minHeight: TARGET,
              maxWidth: '100%',
              flexDirection: 'row',
              alignItems: 'center',
              gap: SPACE.s,
            }}
          >
            <Avatar person={person} size={28} />
            <Text variant="small" numberOfLines={1}>
              {person.displayName}
            </Text>
          </Tap>
        ))}
        {people.length > FACES && (
          <Button
            kind="plain"
            label="See all"
            onPress={() => navigation.navigate('Event', { id: eventId })}
          />
        )}
      </Row>
    </Section>
  );
}

function ReceiptCard({
  receipt,
  close,
  brief,
  children,
}: {
  receipt: Receipt;
  close?: ReactNode;
  /** Without reasons and faces, which would push the log off a phone's screen. */
  brief?: boolean;
  children?: ReactNode;
}): ReactNode {
  const format = useFormat();
  const { activityId: id, isUndone, event, playedWith } = receipt;
  const toggle = useAction(() =>
    api(isUndone ? week.redo : week.undo, { params: { id } }).then(refreshTraining),
  );
  return (
    <Panel
      title="Recorded once"
      action={
        <>
          <Button
            kind="plain"
            label={isUndone ? 'Count it again' : 'Undo'}
            busy={toggle.busy}
            onPress={toggle.run}
          />
          {close}
        </>
      }
    >
      {children}
      {isUndone && (
        <Text variant="small">
          Taken back. It stays in your log and your load, and moves no goal or gear.
        </Text>
      )}
      {[...linesOf(format, receipt), ...(brief ? companyLine(playedWith) : [])].map(([icon, what, why]) => (
        <Row key={what} gap="m" style={{ alignItems: 'flex-start' }}>
          <Icon name={icon} size={20} color="good" />
          <Column fill>
            <Text variant="smallStrong">{what}</Text>
            {why && !brief ? (
              <Text variant="small" color="quiet">
                {why}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
      {event && playedWith.length > 0 && !brief && <PlayedWith people={playedWith} eventId={event.id} />}
    </Panel>
  );
}

export function ActivityReceipt({ id }: { id: string }): ReactNode {
  const receipt = useRead(week.receipt, { params: { id } }).data?.receipt;
  return receipt ? <ReceiptCard receipt={receipt} /> : null;
}

/** One card, however many activities arrived. `besideId` is an activity that is on screen with its own. */
export function LatestReceipt({ besideId }: { besideId: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { receipt, more = 0 } = useRead(week.latestReceipt, {}).data ?? {};
  const dismiss = useAction(() => api(week.dismissReceipts).then(() => refreshed(week.latestReceipt)));
  if (!receipt || receipt.activityId === besideId) return null;
  return (
    <ReceiptCard
      brief
      receipt={receipt}
      close={<IconButton icon="close" color="quiet" label="Dismiss" onPress={dismiss.run} />}
    >
      <Tap
        onPress={() => navigation.navigate('ActivityDetail', { id: receipt.activityId })}
        style={{ minHeight: TARGET, marginBottom: -SPACE.s, flexDirection: 'row', alignItems: 'center' }}
      >
        <Column fill>
          <Text variant="small" color="quiet" style={{ paddingVertical: SPACE.s, paddingRight: SPACE.s }}>
            {titleOf(receipt)} · {format.moment(receipt.startedAt)}
            {more > 0 && `. ${counted(more, 'earlier activity', 'earlier activities')} matched too.`}
          </Text>
        </Column>
        <Text variant="smallStrong">See why</Text>
        <Icon name="chevron-right" size={20} color="quiet" />
      </Tap>
    </ReceiptCard>
  );
}
