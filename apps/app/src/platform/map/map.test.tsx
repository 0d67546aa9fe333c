import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MapView, type MapViewProps } from '.';

const isIos = Platform.OS === 'ios';
const BERLIN = { lat: 52.52, lng: 13.405 };
const pin = (id: string, lng: number) => ({
  id,
  label: id,
  lat: 52.52,
  lng,
  iconPath: 'M0 0',
  color: '#14683A',
});

jest.mock('./hosted-style', () => ({
  ...jest.requireActual('./hosted-style'),
  isStyleServed: async () => true,
}));

const nativeMap = () => screen.UNSAFE_getByProps(isIos ? { pitchEnabled: false } : { touchPitch: false });

async function showMap(props: Partial<MapViewProps>): Promise<void> {
  render(<MapView initialCenter={BERLIN} initialZoom={11} scheme="light" styleUrl={null} {...props} />);
  await act(async () => {
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 512, height: 800 } } });
  });
}

/** Each library tells of a move in its own terms. At this width the zoom shows 360 / 2^zoom degrees. */
function comeToRest(lat: number, lng: number, zoom: number): void {
  if (isIos) {
    fireEvent(nativeMap(), 'regionChangeComplete', {
      latitude: lat,
      longitude: lng,
      longitudeDelta: 360 / 2 ** zoom,
    });
  } else {
    fireEvent(nativeMap(), 'regionDidChange', { nativeEvent: { center: [lng, lat], zoom } });
  }
}

test('the viewport is reported after the first layout, and after a move across the meridian', async () => {
  const onViewport = jest.fn();
  await showMap({ onViewport });
  expect(onViewport.mock.calls).toMatchObject([[{ center: BERLIN, zoom: 11 }]]);

  if (!isIos) fireEvent(nativeMap(), 'didFinishLoadingStyle');
  comeToRest(-17, 179, 4);
  expect(onViewport.mock.lastCall).toMatchObject([{ zoom: 4, box: { west: 167.75, east: -169.75 } }]);
});

test('a pin opens itself, and pins on one spot open together', async () => {
  const onPinPress = jest.fn();
  await showMap({ onPinPress, pins: [pin('run', 13.3), pin('padel', 13.5), pin('tennis', 13.5)] });
  fireEvent.press(await screen.findByRole('button', { name: 'run' }), { stopPropagation() {} });
  fireEvent.press(screen.getByRole('button', { name: '2 results here' }), { stopPropagation() {} });
  expect(onPinPress.mock.calls.map(([ids]) => ids.sort())).toEqual([['run'], ['padel', 'tennis']]);
});

test("the pins' source is named on the map", async () => {
  await showMap({ credit: 'Venues: © OpenStreetMap contributors' });
  expect(screen.getByText(/OpenStreetMap/)).toBeTruthy();
});

if (!isIos) {
  test('a style that fails gives way to the bundled map and its credit', async () => {
    await showMap({ styleUrl: 'https://tiles.test/style' });
    expect(nativeMap().props.mapStyle).toBe('https://tiles.test/style');
    expect(screen.queryByText(/GeoNames/)).toBeNull();

    fireEvent(nativeMap(), 'didFailLoadingMap');
    await waitFor(() => expect(nativeMap().props.mapStyle).toContain('file:///map/{z}-{x}-{y}.pbf'));
    expect(screen.getByText(/GeoNames/)).toBeTruthy();
  });
}
