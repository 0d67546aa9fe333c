import { type SharedEvent, spotsLabel } from '@fieldday/core';
import type { ReactNode } from 'react';
import { PlacePreview } from '@/features/places';
import { openDirections } from '@/platform/directions';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { LinkedText } from '@/ui/linked-text';
import { SportList } from '@/ui/sports';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { toastError } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { LEVELS, repeatLabel, WANTED } from './labels';
import { Lamps } from './lamps';

// The parts of an event that name nobody, for members and for those who only have its link.

export function Scoreboard({ event }: { event: SharedEvent }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const start = format.local(event.startsAt);
  const atPlace = format.atPlace(event.startsAt, event.timeZone);
  return (
    <Column gap="m" style={styles.board}>
      <Text variant="title" color="onBoard" role="heading" aria-level={2}>
        {event.title}
      </Text>
      <SportList sports={event.sports} color="onBoardQuiet" />
      <Row gap="l" style={styles.cells}>
        <Column fill>
          <Text variant="label" color="onBoardQuiet">
            {format.day(start)}
          </Text>
          <Text variant="display" color="onBoard">
            {format.clock(start)}
          </Text>
          <Text variant="small" color="onBoardQuiet">
            {format.until(event)}
            {atPlace && `\n${atPlace}`}
          </Text>
        </Column>
        <Column fill style={styles.secondCell}>
          <Text variant="label" color="onBoardQuiet">
            {spotsLabel(event)}
          </Text>
          <Text
            variant="display"
            color="amber"
            aria-label={`${event.joinedCount} of ${event.capacity} spots taken`}
            role="img"
          >
            {event.joinedCount}/{event.capacity}
          </Text>
          <Column style={{ paddingTop: 3 }}>
            <Lamps event={event} onBoard />
          </Column>
        </Column>
      </Row>
    </Column>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string | null | false }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="m">
      <Icon name={icon} size={20} color="quiet" />
      <Text>{text}</Text>
    </Row>
  );
}

export function About({ event }: { event: SharedEvent }): ReactNode {
  const wanted = event.wanted.map((kind) => WANTED[kind].toLowerCase()).join(', ');
  return (
    <Section title="About">
      {event.description ? (
        <Text selectable style={{ marginBottom: SPACE.s }}>
          <LinkedText text={event.description} />
        </Text>
      ) : null}
      <Fact icon="signal-cellular-2" text={LEVELS[event.level]} />
      <Fact icon="account-multiple-plus" text={wanted && `Looking for ${wanted}`} />
      <Fact icon="cash" text={event.priceNote} />
      <Fact icon="repeat" text={event.repeat && repeatLabel(event.repeat)} />
      <Fact icon="lock" text={event.visibility === 'link' && 'Only for people with the link'} />
      <Fact icon="lock" text={event.visibility === 'club' && "Only for the club's members"} />
    </Section>
  );
}

export function Where({ event, withMap }: { event: SharedEvent; withMap: boolean }): ReactNode {
  return (
    <Section title="Where">
      {withMap && <PlacePreview point={event} sport={event.sports[0]} />}
      <Row gap="m">
        <Column fill>
          <Text variant="strong" selectable>
            {event.placeName}
          </Text>
        </Column>
        <Button
          icon="directions"
          label="Directions"
          onPress={() => openDirections(event).catch(toastError)}
        />
      </Row>
    </Section>
  );
}

const useStyles = themed((colors) => ({
  board: { padding: SPACE.l, paddingTop: SPACE.s, backgroundColor: colors.board },
  cells: {
    alignItems: 'stretch',
    marginTop: SPACE.xs,
    paddingTop: SPACE.l,
    borderTopWidth: 1,
    borderColor: colors.boardRule,
  },
  secondCell: { paddingLeft: SPACE.l, borderLeftWidth: 1, borderColor: colors.boardRule },
}));
