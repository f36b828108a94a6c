import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';

import { appConfig } from '@/app/appConfig';

import { NativeRouteMap } from '../NativeRouteMap';

jest.mock('@/app/appConfig', () => ({ appConfig: {} }));
jest.mock('react-native-maps', () => {
  class FakeMapView extends jest.requireActual('react').Component {
    animateCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: FakeMapView,
    Marker: () => null,
    Polyline: () => null,
    PROVIDER_GOOGLE: 'google',
  };
});

const ROUTE = [
  { lat: 41, lon: -96 },
  { lat: 42, lon: -96 },
];

function buildMap(lat, isLive = true) {
  return <NativeRouteMap route={ROUTE} endPosition={{ lat, lon: -96 }} isLive={isLive} />;
}

async function renderMap(element = buildMap(42)) {
  await renderAsync(element);
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => {
  appConfig.hasMapsKey = true;
  jest.mocked(useColorScheme).mockReturnValue('light');
});

it.each([
  [true, 'mapLoaded'],
  [false, 'mapReady'],
])('with hasMapsKey %s shows the app-drawn route until %s', async (hasMapsKey, eventName) => {
  appConfig.hasMapsKey = hasMapsKey;
  const map = await renderMap();
  expect(screen.getByRole('image', { name: 'Route map' })).toBeOnTheScreen();

  fireEvent(map, eventName);

  expect(screen.queryByRole('image')).toBeNull();
});

it('draws the route', async () => {
  await renderMap();

  expect(screen.UNSAFE_getAllByType(Polyline)[0].props.coordinates).toEqual([
    { latitude: 41, longitude: -96 },
    { latitude: 42, longitude: -96 },
  ]);
});

it('fits the whole route on a static map', async () => {
  const map = await renderMap(buildMap(42, false));

  expect(map.props.initialRegion).toMatchObject({
    latitude: 41.5,
    longitude: -96,
    latitudeDelta: 1.6,
  });
});

it('uses dark tiles in the dark theme', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  expect((await renderMap()).props.userInterfaceStyle).toBe('dark');
});

describe('a live map', () => {
  let map;

  function getCameraLatitude() {
    return map.instance.animateCamera.mock.lastCall[0].center.latitude;
  }

  beforeEach(async () => {
    map = await renderMap();
    fireEvent(map, 'mapLoaded');
  });

  it('follows the truck', async () => {
    await screen.rerenderAsync(buildMap(42.1));

    expect(getCameraLatitude()).toBe(42.1);
  });

  it('stops following after a pan', async () => {
    await fireEventAsync(map, 'panDrag');
    await screen.rerenderAsync(buildMap(42.1));

    expect(getCameraLatitude()).toBe(42);
  });

  it('returns to the truck at Re-center', async () => {
    await fireEventAsync(map, 'panDrag');
    await screen.rerenderAsync(buildMap(42.1));

    fireEvent.press(screen.getByRole('button', { name: 'Re-center' }));

    expect(getCameraLatitude()).toBe(42.1);
  });
});
