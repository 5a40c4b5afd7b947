import { screen } from '@testing-library/react-native';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressInModal,
  restartApp,
} from '../../support/app';
import {
  CAFE,
  longPressMapCenter,
  queryMarker,
  renderMap,
} from '../../support/map';

test('acceptance 11: a note made by a long press opens in the maps app', async () => {
  const { services } = await renderMap([]);
  await longPressMapCenter();
  await enterText('Title', 'Café');
  await pressInModal('Save');
  await chooseAction('Café', 'Open in maps');
  expect(services.linking.openedUrls).toEqual([
    'geo:35.68120,139.76710?q=35.68120,139.76710(Caf%C3%A9)',
  ]);
});

test('a missing maps app is reported', async () => {
  const { services } = await renderMap([CAFE]);
  services.linking.unsupportedSchemes.add('geo');
  await chooseAction('Café', 'Open in maps');
  expect(screen.getByText(/^No maps app could be opened/)).toBeOnTheScreen();
});

test('a double tap on Save creates one note', async () => {
  const { collection } = await renderMap([]);
  await longPressMapCenter();
  await enterText('Title', 'Café');
  await doubleTapButton('Save');
  expect(collection.getRecords()).toHaveLength(1);
});

test.each([
  ['Title', 'Enter a title.', ' '],
  ['Note', 'Use 10,000 characters or fewer.', 'a'.repeat(10_001)],
  ['Latitude, longitude', /^Enter a latitude/, '139.7, 35.6'],
])('invalid input in %s shows an error', async (label, expectedError, text) => {
  await renderMap([CAFE]);
  await chooseAction('Café', 'Edit');
  await enterText(label, text);
  await pressInModal('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('an edit survives a restart', async () => {
  const app = await renderMap([CAFE]);
  await chooseAction('Café', 'Edit');
  await enterText('Title', 'Bakery');
  await pressInModal('Save');
  await restartApp(app, { link: '/map' });
  expect(queryMarker('Bakery')).toBeOnTheScreen();
});

test('the map follows a note to its typed coordinates', async () => {
  await renderMap([]);
  await longPressMapCenter();
  await enterText('Title', 'Hotel');
  await enterText('Latitude, longitude', '48.85, 2.35');
  await pressInModal('Save');
  expect(queryMarker('Hotel')).toBeOnTheScreen();
});

test('an edit of a note that was deleted meanwhile is saved', async () => {
  const { collection } = await renderMap([CAFE]);
  await chooseAction('Café', 'Edit');
  await enterText('Note', 'Terrace');
  await applyChange(() => collection.deleteRecord('Café'));
  await pressInModal('Save');
  expect(collection.getRecord('Café').note).toBe('Terrace');
});

test('saving an untouched form keeps a change that sync made meanwhile', async () => {
  const { collection } = await renderMap([CAFE]);
  await chooseAction('Café', 'Edit');
  await applyChange(() => collection.updateRecord('Café', { note: 'Terrace' }));
  await pressInModal('Save');
  expect(collection.getRecord('Café').note).toBe('Terrace');
});

test('the form has its input again after a kill', async () => {
  const app = await renderMap([CAFE]);
  await chooseAction('Café', 'Edit');
  await enterText('Note', 'Terr');
  await restartApp(app, { link: '/map' });
  await chooseAction('Café', 'Edit');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Terr');
});

test('Delete removes the marker', async () => {
  await renderMap([CAFE]);
  await chooseAction('Café', 'Delete');
  expect(queryMarker('Café')).toBeNull();
});

test('Undo restores a deleted note', async () => {
  await renderMap([CAFE]);
  await chooseAction('Café', 'Delete');
  await pressButton('Undo');
  expect(queryMarker('Café')).toBeOnTheScreen();
});

test('the bottom sheet closes when its note is deleted elsewhere', async () => {
  const { collection } = await renderMap([CAFE]);
  await pressButton('Café');
  await applyChange(() => collection.deleteRecord('Café'));
  expect(screen.queryByText('Open in maps')).toBeNull();
});

test('the bottom sheet stays closed when its note is restored elsewhere', async () => {
  const { collection } = await renderMap([CAFE]);
  await pressButton('Café');
  await applyChange(() => collection.deleteRecord('Café'));
  await applyChange(() => collection.restoreRecord('Café'));
  expect(screen.queryByText('Open in maps')).toBeNull();
});
