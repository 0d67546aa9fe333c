import { distanceM, type LatLng, type Place } from '@fieldday/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Input } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { usePlaceSearch } from './place-search';
import { VenueCredits } from './venue-credits';

interface Props {
  near: LatLng | undefined;
  onPick(place: Place): void;
  /** Stands under the search box. */
  alternative?: ReactElement;
}

function whereIs({ kind, name, city, region, country }: Place): string {
  return [kind === 'venue' ? city : region !== name && region, country].filter(Boolean).join(', ');
}

export function PlaceResults({ near, onPick, alternative }: Props): ReactNode {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const source = usePlaceSearch(typed, near);
  return (
    <>
      <Column style={{ paddingHorizontal: SPACE.l, paddingBottom: SPACE.s }}>
        <Input
          label="Search places"
          placeholder="Town or venue"
          icon="magnify"
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </Column>
      {alternative}
      <VenueCredits places={source.items} />
      <List
        source={source}
        row={(place) => (
          <ListRow label={`${place.name}, ${whereIs(place)}`} onPress={() => onPick(place)}>
            <Icon name={place.kind === 'town' ? 'city-variant' : 'stadium'} color="quiet" />
            <RowText title={place.name} text={whereIs(place)} />
            {near && (
              <Text variant="small" color="quiet">
                {format.distance(distanceM(near, { lat: place.lat, lng: place.lon }))}
              </Text>
            )}
          </ListRow>
        )}
        empty={
          typed.trim() ? (
            <Empty
              title="No place has that name"
              text={
                alternative
                  ? 'Check the spelling, or drop a pin on the map.'
                  : 'Check the spelling, or try the nearest town.'
              }
            />
          ) : (
            <Text color="quiet" center style={{ padding: SPACE.xl }}>
              Type a name, in English or as it's spelled there.
            </Text>
          )
        }
      />
    </>
  );
}

export function PlaceSearchSheet({
  title,
  onClose,
  near,
  onPick,
}: Props & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PlaceResults
        near={near}
        onPick={(place) => {
          onPick(place);
          onClose();
        }}
      />
    </Sheet>
  );
}
