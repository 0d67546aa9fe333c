import { contract, type EventSummary, OSM_LICENCE_URL, type Venue } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useRead } from '@/data/reads';
import { EventRow } from '@/features/events';
import { openDirections } from '@/platform/directions';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { SportList } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { toastError } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';

function ComingEvents({ events, onOpen }: { events: EventSummary[]; onOpen(id: string): void }): ReactNode {
  const styles = useStyles();
  if (events.length === 0)
    return <Text color="quiet">Nothing is planned here yet. Create the first event.</Text>;
  return (
    <View style={styles.events}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} onPress={() => onOpen(event.id)} />
      ))}
    </View>
  );
}

function Credit({ credit }: { credit: string }): ReactNode {
  const styles = useStyles();
  const text = (
    <Text variant="small" color="quiet" style={{ flexShrink: 1 }}>
      Source: {credit}
    </Text>
  );
  if (!/openstreetmap/i.test(credit)) return text;
  return (
    <Tap role="link" onPress={() => Linking.openURL(OSM_LICENCE_URL).catch(toastError)} style={styles.link}>
      {text}
      <Icon name="chevron-right" size={16} color="quiet" />
    </Tap>
  );
}

interface Props {
  venue: Venue;
  onCreate(): void;
  onClose(): void;
}

/** Opens at once with what the pin knows, so that it is of use offline too. */
export function VenueSheet({ venue, onCreate, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const detail = useRead(contract.map.venue, { params: { id: venue.id } }, { staleTime: 0 });
  const { name, city, country, sports, credit } = detail.data ?? venue;
  const where = [city, country].filter(Boolean).join(', ');

  function openEvent(id: string): void {
    onClose();
    navigation.navigate('Event', { id });
  }

  const actions = (
    <Row wrap>
      <Button icon="directions" label="Directions" onPress={() => openDirections(venue).catch(toastError)} />
      <Button kind="primary" icon="plus" label="Create event here" onPress={onCreate} grow />
    </Row>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={actions}>
      <Column gap="s">
        {where !== '' && <Text color="quiet">{where}</Text>}
        {sports.length > 0 && <SportList sports={sports} />}
      </Column>
      <Section title="Coming events">
        <Loaded query={detail}>{({ events }) => <ComingEvents events={events} onOpen={openEvent} />}</Loaded>
      </Section>
      {credit && <Credit credit={credit} />}
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  events: { marginHorizontal: -SPACE.l, borderTopWidth: 1, borderColor: colors.rule },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 44,
    marginVertical: -SPACE.m,
  },
}));
