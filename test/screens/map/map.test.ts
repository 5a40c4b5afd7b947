import { screen } from '@testing-library/react-native';
import { PARIS } from '../../../dev/fakes/location';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  pressButton,
  pressSystemBack,
} from '../../support/app';
import {
  CAFE,
  dragMarker,
  queryMarker,
  renderMap,
  SHOP,
} from '../../support/map';

function showParis({ services }) {
  services.location.setPosition(PARIS);
  return pressButton('Go to my area');
}

test('an empty map shows a hint', async () => {
  await renderMap([]);
  expect(screen.getByText(/^Touch and hold the map/)).toBeOnTheScreen();
});

test('the first view fits every marker', async () => {
  await renderMap([CAFE, SHOP]);
  expect(screen.getAllByRole('button', { name: /Café|Shop/ })).toHaveLength(2);
});

test('the add button starts a note at the centre of the map', async () => {
  await showParis(await renderMap([]));
  await pressButton('New map note');
  await pressButton('Add here');
  expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue(
    '48.85660, 2.35220',
  );
});

test('Android’s back cancels placement and stays on the map', async () => {
  await renderMap([]);
  await pressButton('New map note');
  await pressSystemBack();
  expect(
    screen.getByRole('button', { name: 'New map note' }),
  ).toBeOnTheScreen();
});

test('a link opens during placement', async () => {
  const { services } = await renderMap([]);
  await pressButton('New map note');
  await applyChange(() => services.linking.receiveUrl('fudebako://settings'));
  expect(screen.getByText('Show seconds')).toBeOnTheScreen();
});

test('dragging a marker stores its coordinates', async () => {
  const { collection } = await renderMap([CAFE]);
  await dragMarker('Café', 39);
  expect(collection.getRecord('Café')).toMatchObject({
    lat: 35.68,
    lon: 139.761,
  });
});

test('a move that cannot be stored is reported', async () => {
  const { services } = await renderMap([CAFE]);
  services.keyValueStorage.setFault('full');
  await dragMarker('Café', 39);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('Undo returns a dragged marker', async () => {
  const { collection } = await renderMap([CAFE]);
  await dragMarker('Café', 39);
  await pressButton('Undo');
  expect(collection.getRecord('Café').lon).toBe(139.76);
});

test('undoing a move does not restore a note that was deleted meanwhile', async () => {
  const { collection } = await renderMap([CAFE]);
  await dragMarker('Café', 39);
  await applyChange(() => collection.deleteRecord('Café'));
  await pressButton('Undo');
  expect(collection.getRecords()).toEqual([]);
});

test('Move stores the centre of the map without a drag', async () => {
  const app = await renderMap([CAFE]);
  await chooseAction('Café', 'Move');
  await showParis(app);
  await pressButton('Move here');
  expect(app.collection.getRecord('Café')).toMatchObject({
    lat: 48.8566,
    lon: 2.3522,
  });
});

test('deleting the note that is being moved ends placement', async () => {
  await renderMap([CAFE]);
  await chooseAction('Café', 'Move');
  await chooseAction('Café', 'Delete');
  expect(screen.queryByText('Move here')).toBeNull();
});

test('Show all notes returns to the markers', async () => {
  await showParis(await renderMap([CAFE]));
  await pressButton('Show all notes');
  expect(queryMarker('Café')).toBeOnTheScreen();
});

test('opening the map does not ask for location', async () => {
  const { services } = await renderMap([]);
  expect(await services.permissions.getStatus('location')).toBe('undetermined');
});

test('a denied location permission offers Settings', async () => {
  const { services } = await renderMap([]);
  services.permissions.setPromptAnswer('denied');
  await pressButton('Go to my area');
  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

test('a double tap requests the location permission once', async () => {
  const { services } = await renderMap([]);
  jest.spyOn(services.permissions, 'requestPermission');
  await doubleTapButton('Go to my area');
  expect(services.permissions.requestPermission).toHaveBeenCalledTimes(1);
});

test('an unknown position is reported', async () => {
  const { services } = await renderMap([]);
  services.location.setPosition(undefined);
  await pressButton('Go to my area');
  expect(screen.getByText(/^Could not find where you are/)).toBeOnTheScreen();
});

test('Undo reverts a move that was confirmed with a double tap', async () => {
  const app = await renderMap([CAFE]);
  await chooseAction('Café', 'Move');
  await showParis(app);
  await doubleTapButton('Move here');
  await pressButton('Undo');
  expect(app.collection.getRecord('Café').lon).toBe(139.76);
});
