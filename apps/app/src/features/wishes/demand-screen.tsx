import { contract, type Demand, type LatLng, roundTo, SPORT_NAMES } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useList, useRead } from '@/data/reads';
import { LEVELS, useHandOver } from '@/features/events';
import { useHome } from '@/features/places';
import { Button } from '@/ui/button';
import { spell } from '@/ui/format';
import { List, ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Footer, Screen } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

function DemandRow({
  demand: { sport, level, count, freeCount, startsAt, timeZone },
  place,
  club,
}: {
  demand: Demand;
  place: LatLng;
  club: string | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const start = DateTime.fromISO(startsAt, { zone: timeZone });
  function answer(): void {
    useHandOver.setState({
      near: place,
      wished: { sport, level, start: spell(start, "yyyy-MM-dd'T'HH:mm") },
    });
    navigation.navigate('NewEvent', { club });
  }
  return (
    <ListRow>
      <SportTile sport={sport} size={44} />
      <RowText
        title={`${SPORT_NAMES[sport]}: ${counted(count, 'person', 'people')}`}
        text={`${spell(start, 'cccc')} ${format.clock(start)} suits ${freeCount === count ? 'all' : freeCount} · ${LEVELS[level]}`}
      />
      <Button label="Host" onPress={answer} />
    </ListRow>
  );
}

function DemandList({ place, club }: { place: LatLng; club?: string }): ReactNode {
  const navigation = useNavigation();
  function wishToo(): void {
    useHandOver.setState({ near: place });
    navigation.navigate('NewWish', { from: 'map' });
  }
  return (
    <>
      <List
        reading
        source={useList(contract.wishes.demand, {
          query: { lat: roundTo(place.lat, 3), lng: roundTo(place.lng, 3) },
        })}
        header={
          <Text variant="small" color="quiet" style={{ padding: SPACE.l }}>
            People who would come this far, and have no such game coming. Put one on the map, and those whom
            it suits hear of it.
          </Text>
        }
        row={(demand) => <DemandRow demand={demand} place={place} club={club} />}
        empty={
          <Empty
            icon="hand-back-right"
            title="No open wishes here"
            text="Everyone nearby who made one has a game coming."
          />
        }
      />
      {!club && (
        <Footer>
          <Button icon="hand-back-right" label="Add your own wish" onPress={wishToo} />
        </Footer>
      )}
    </>
  );
}

const AroundClub = ({ id }: { id: string }): ReactNode => (
  <Loaded query={useRead(contract.clubs.get, { params: { id } })}>
    {({ lat, lng }) => <DemandList place={{ lat, lng }} club={id} />}
  </Loaded>
);

/** Around a club, an area of the map, or else home. */
export function DemandScreen({
  route: { params },
}: StaticScreenProps<{ club?: string; area?: string } | undefined>): ReactNode {
  const home = useHome();
  const [lat, lng] = params?.area?.split(',').map(Number) ?? [];
  return (
    <Screen title="Wished for nearby">
      {params?.club ? (
        <AroundClub id={params.club} />
      ) : (
        <DemandList place={lat !== undefined && lng !== undefined ? { lat, lng } : home} />
      )}
    </Screen>
  );
}
