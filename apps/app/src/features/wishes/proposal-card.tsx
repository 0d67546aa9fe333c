import { addDays, contract, dayIn, distanceM, eventFields, type Proposal, SPORT_NAMES } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { api } from '@/data/api';
import { LEVELS, refreshEvents } from '@/features/events';
import { chosenPlace, PlaceInput, useHome } from '@/features/places';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Card, Column, Row } from '@/ui/layout';
import { Board, Figure, Figures } from '@/ui/panels';
import { SportTile } from '@/ui/sports';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { refreshWishes } from './queries';

const { host, pass } = contract.wishes;

const schema = eventFields.pick({ title: true }).extend({ place: chosenPlace, isWeekly: z.boolean() });

const WEEKS = 12;

function HostSheet({
  proposal: { id, sport, atVenue, lat, lng, placeName, startsAt },
  onClose,
  onHosted,
}: {
  proposal: Proposal;
  onClose(): void;
  onHosted(eventId: string): void;
}): ReactNode {
  const { zone } = useFormat().region;
  const form = useFormOf(schema, {
    isWeekly: false,
    title: `${SPORT_NAMES[sport]} game`,
    place: atVenue ? { name: placeName, lat, lng } : undefined,
  });
  async function save({ title, place, isWeekly }: z.output<typeof schema>): Promise<void> {
    // A day to spare, since the place's day need not be the device's.
    const until = addDays(dayIn(zone, startsAt), 7 * (WEEKS - 1) + 1);
    const event = await api(host, {
      params: { id },
      body: {
        title,
        lat: place.lat,
        lng: place.lng,
        placeName: place.name,
        ...(isWeekly && { repeat: { everyWeeks: 1, until } }),
      },
    }).catch((error: unknown) => {
      void refreshWishes();
      throw error;
    });
    refreshEvents();
    onHosted(event.id);
  }
  return (
    <FormSheet title="Host this game" form={form} action="Invite the others" save={save} onClose={onClose}>
      <Text color="quiet">
        It goes on the map as your event, which you can edit. Booking the place is up to you. If too few join,
        it is called off three hours before.
      </Text>
      <TextField form={form} name="title" label="Title" />
      <FormField form={form} name="isWeekly" label="Repeat">
        {({ value, onChange }) => (
          <Checkbox label={`Every week, ${WEEKS} times`} checked={value} onChange={onChange} />
        )}
      </FormField>
      <FormField form={form} name="place" label="Place">
        {(control) => <PlaceInput {...control} sports={[sport]} near={{ lat, lng }} />}
      </FormField>
    </FormSheet>
  );
}

export function ProposalCard({ proposal }: { proposal: Proposal }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const home = useHome();
  const [hosting, setHosting] = useState(false);
  const [hosted, setHosted] = useState<string>();
  const { id, sport, level, placeName, atVenue, peopleCount } = proposal;
  const eventId = proposal.eventId ?? hosted;
  const start = format.local(proposal.startsAt);
  const leave = useAction(() => api(pass, { params: { id } }).then(refreshWishes));
  return (
    <Card role="article" aria-label={`Proposal: ${SPORT_NAMES[sport]}`}>
      <Board>
        <Row gap="m">
          <SportTile sport={sport} size={44} />
          <Column fill>
            <Text variant="title" color="onBoard">
              {SPORT_NAMES[sport]}
            </Text>
            <Text variant="small" color="onBoardQuiet">
              {atVenue ? placeName : `Around ${placeName}`} · {LEVELS[level]}
            </Text>
          </Column>
        </Row>
        <Figures>
          <Figure onBoard large label={format.day(start)} reading={format.clock(start)} />
          <Figure onBoard large label="Players" reading={String(peopleCount)} />
          <Figure onBoard large label="From you" reading={format.distance(distanceM(home, proposal))} />
        </Figures>
      </Board>
      <Column gap="m" style={{ padding: SPACE.l }}>
        <Text variant="small" color="quiet">
          {eventId
            ? 'It has a host, and you are invited.'
            : `This time suits all of your wishes, and ${atVenue ? 'this venue is the fairest way for everyone' : 'this area is within reach of everyone'}. It needs a host.`}
        </Text>
        {eventId ? (
          <Button
            kind="primary"
            label="Open the game"
            onPress={() => navigation.navigate('Event', { id: eventId })}
          />
        ) : (
          <Row>
            <Button label="Not this time" busy={leave.busy} onPress={leave.run} />
            <Button kind="primary" label="I'll host" onPress={() => setHosting(true)} style={{ flex: 1 }} />
          </Row>
        )}
      </Column>
      {hosting && <HostSheet proposal={proposal} onClose={() => setHosting(false)} onHosted={setHosted} />}
    </Card>
  );
}
