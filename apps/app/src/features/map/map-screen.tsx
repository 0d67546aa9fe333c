import { type LatLng, LOCAL_RADIUS_M, type Venue } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useMyLocation } from '@/data/my-location';
import { useHandOver } from '@/features/events';
import { InboxButton } from '@/features/notifications';
import { creditLine, PlaceSearchSheet, useHome, useMapLook } from '@/features/places';
import { MapView } from '@/platform/map';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { PickerField } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Footer, Screen } from '@/ui/screen';
import { Tap } from '@/ui/tap';
import { themed, useWide } from '@/ui/theme';
import { FLOATING, RADIUS, RING_ON_AMBER, SPACE } from '@/ui/tokens';
import { FilterChips } from './filter-bar';
import { type Detent, PullUp } from './pull-up';
import { ResultHeading, ResultList } from './result-list';
import { useCamera } from './use-camera';
import { useExploring } from './use-exploring';
import { VenueSheet } from './venue-sheet';

const CONTROLS_HEIGHT = 120;

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useWide();
  const [venue, setVenue] = useState<Venue>();
  const [searching, setSearching] = useState(false);
  const [detent, setDetent] = useState<Detent>('middle');
  const [height, setHeight] = useState(700);
  const heights = useMemo(
    () => ({ low: 69, middle: Math.min(252, height * 0.45), high: height - CONTROLS_HEIGHT }),
    [height],
  );

  const openers = useMemo(
    () => ({
      event: (id: string) => navigation.navigate('Event', { id }),
      club: (id: string) => navigation.navigate('Club', { id }),
      person: (id: string) => navigation.navigate('Person', { id }),
      demand: ({ lat, lng }: LatLng) => navigation.navigate('Demand', { area: `${lat},${lng}` }),
      venue: setVenue,
    }),
    [navigation],
  );
  const exploring = useExploring(useHome(), openers);
  const camera = useCamera(exploring);
  const { center, reach } = exploring;

  function createEvent(): void {
    useHandOver.setState({
      near: center,
      venue: venue && { name: venue.name, lat: venue.lat, lng: venue.lng },
    });
    setVenue(undefined);
    navigation.navigate('NewEvent');
  }
  function makeWish(): void {
    useHandOver.setState({ near: center });
    navigation.navigate('NewWish', { from: 'map' });
  }
  function pressPins(ids: string[]): void {
    if (ids.length === 1 && ids[0]) exploring.open(ids[0]);
    else {
      exploring.setSpot(ids);
      setDetent('middle');
    }
  }

  const map = (
    <MapView
      {...useMapLook()}
      ref={camera.ref}
      initialCenter={center}
      initialZoom={exploring.zoom ?? camera.townZoom}
      pins={exploring.pins}
      clusters={exploring.clusters}
      credit={!wide && detent === 'low' ? creditLine(exploring.venues) : undefined}
      circle={useMemo(
        () => (reach === 'local' ? { center, radiusM: LOCAL_RADIUS_M } : undefined),
        [reach, center],
      )}
      userLocation={useMyLocation((state) => state.location)}
      inset={
        wide ? undefined : { top: CONTROLS_HEIGHT, bottom: heights[detent === 'low' ? 'low' : 'middle'] }
      }
      onViewport={exploring.setViewport}
      onPinPress={pressPins}
      onPress={() => exploring.setSpot(undefined)}
    />
  );
  const search = (
    <PickerField
      label="Go to"
      icon="magnify"
      placeholder="Town or venue"
      value={undefined}
      floating={!wide}
      onPress={() => setSearching(true)}
    />
  );
  const filters = (
    <>
      <Segments
        label="How far"
        options={{ local: 'Local', world: 'World' }}
        value={reach}
        onChange={camera.changeReach}
        floating={!wide}
      />
      <FilterChips filters={exploring.filters} onChange={exploring.changeFilters} floating={!wide} />
    </>
  );
  const findMe = (
    <IconButton floating icon="crosshairs-gps" label="Go to my location" onPress={camera.findMe} />
  );
  const heading = <ResultHeading exploring={exploring} />;
  const list = <ResultList exploring={exploring} onCreate={createEvent} onWish={makeWish} />;
  const sheets = (
    <>
      {searching && (
        <PlaceSearchSheet
          title="Go to"
          near={center}
          onClose={() => setSearching(false)}
          onPick={({ lat, lon }) => camera.showAround({ lat, lng: lon })}
        />
      )}
      {venue && <VenueSheet venue={venue} onCreate={createEvent} onClose={() => setVenue(undefined)} />}
    </>
  );

  if (wide) {
    const beside = (
      <>
        {map}
        <View style={styles.corner}>{findMe}</View>
      </>
    );
    return (
      <Screen tab title="Find a game" beside={beside}>
        <Column gap="s" style={styles.wideControls}>
          {search}
          <Row wrap>{filters}</Row>
        </Column>
        {heading}
        {list}
        <Footer>
          <Button kind="primary" icon="plus" label="Create event" onPress={createEvent} />
        </Footer>
        {sheets}
      </Screen>
    );
  }

  const buttons = (
    <>
      {findMe}
      <Tap aria-label="Create event" onPress={createEvent} style={styles.create}>
        <Icon name="plus" size={30} color="onAmber" />
      </Tap>
    </>
  );
  return (
    <Column
      fill
      role="main"
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
    >
      {map}
      <View style={styles.controls}>
        <Row style={styles.topRow}>
          <Column fill>{search}</Column>
          <IconButton
            floating
            icon="calendar-check"
            label="My events"
            onPress={() => navigation.navigate('MyEvents')}
          />
          <InboxButton floating />
        </Row>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {filters}
        </ScrollView>
      </View>
      <PullUp heights={heights} detent={detent} onDetent={setDetent} above={buttons} heading={heading}>
        {list}
      </PullUp>
      {sheets}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  topRow: { paddingHorizontal: SPACE.m, paddingTop: SPACE.m },
  chips: { gap: 6, paddingHorizontal: SPACE.m, paddingTop: SPACE.s, paddingBottom: SPACE.m },
  create: {
    ...FLOATING,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.amber,
    ...RING_ON_AMBER,
  },
  wideControls: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  corner: { position: 'absolute', top: SPACE.m, right: SPACE.m },
}));
