import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Marker } from 'react-native-maps';
import { createNativeMaps } from '../../src/native/maps';
import NativeBuildSettings from '../../src/native/specs/NativeBuildSettings';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: jest.fn(() => null),
}));
jest.mock('../../src/native/specs/NativeBuildSettings', () => ({
  isMapConfigured: jest.fn(() => true),
}));

const REGION = { lat: 1, lon: 2, latSpan: 3, lonSpan: 4 };
const NATIVE_REGION = {
  latitude: 1,
  longitude: 2,
  latitudeDelta: 3,
  longitudeDelta: 4,
};
const CAFE = { id: 'cafe', title: 'Café', lat: 5, lon: 6 };
const EVENT = { nativeEvent: { coordinate: { latitude: 7, longitude: 8 } } };

async function renderSurface() {
  const { Surface } = createNativeMaps();
  const nativeMap = { animateToRegion: jest.fn(), getCamera: jest.fn() };
  const props = {
    ref: createRef(),
    initialRegion: REGION,
    appearance: 'dark',
    markers: [CAFE],
    onLongPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
  };
  render(<Surface {...props} />, {
    wrapper: ErrorBoundary,
    createNodeMock: () => nativeMap,
  });
  await act(async () => {});
  return { Surface, nativeMap, props };
}

function getMarkerProps() {
  return Marker.mock.lastCall[0];
}

test('a build without a Maps key has no surface', () => {
  NativeBuildSettings.isMapConfigured.mockReturnValueOnce(false);
  expect(createNativeMaps().Surface).toBeUndefined();
});

test('the map receives initialRegion and appearance', async () => {
  await renderSurface();
  expect(screen.root.props).toMatchObject({
    initialRegion: NATIVE_REGION,
    userInterfaceStyle: 'dark',
  });
});

test('a marker is draggable and has its coordinates and title', async () => {
  await renderSurface();
  expect(getMarkerProps()).toMatchObject({
    draggable: true,
    title: 'Café',
    coordinate: { latitude: 5, longitude: 6 },
  });
});

test('a long press reports its coordinates', async () => {
  const { props } = await renderSurface();
  fireEvent(screen.root, 'longPress', EVENT);
  expect(props.onLongPress).toHaveBeenCalledWith({ lat: 7, lon: 8 });
});

test('a marker press reports its id', async () => {
  const { props } = await renderSurface();
  getMarkerProps().onPress(EVENT);
  expect(props.onMarkerPress).toHaveBeenCalledWith('cafe');
});

test('a marker drag reports its id and final coordinates', async () => {
  const { props } = await renderSurface();
  getMarkerProps().onDragEnd(EVENT);
  expect(props.onMarkerDragEnd).toHaveBeenCalledWith('cafe', {
    lat: 7,
    lon: 8,
  });
});

test('adding a marker renders no other marker', async () => {
  const { Surface, props } = await renderSurface();
  Marker.mockClear();
  screen.rerender(
    <Surface {...props} markers={[CAFE, { ...CAFE, id: 'shop' }]} />,
  );
  expect(Marker).toHaveBeenCalledTimes(1);
});

test('showRegion animates to the region', async () => {
  const { nativeMap, props } = await renderSurface();
  props.ref.current.showRegion(REGION);
  expect(nativeMap.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 350);
});

test('getCenter returns the centre of the camera', async () => {
  const { nativeMap, props } = await renderSurface();
  nativeMap.getCamera.mockResolvedValue({
    center: { latitude: 7, longitude: 8 },
  });
  expect(await props.ref.current.getCenter()).toEqual({ lat: 7, lon: 8 });
});

test('getCenter returns undefined when getCamera rejects', async () => {
  const { nativeMap, props } = await renderSurface();
  nativeMap.getCamera.mockRejectedValue(new Error('Map is not ready'));
  expect(await props.ref.current.getCenter()).toBeUndefined();
});
