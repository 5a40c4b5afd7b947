import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  pressInModal,
} from '../../support/app';
import { CAFE, renderMap, SHOP } from '../../support/map';

const WITHOUT_MAP = {
  configureServices: ({ maps }) => maps.setAvailable(false),
};

test('the list is filtered by the text of the notes', async () => {
  await renderMap([CAFE, SHOP]);
  await pressControl('tab', 'List');
  await enterText('Search map notes', 'いんく');
  expect(screen.getByText(/^(Café|Shop)$/)).toHaveTextContent('Shop');
});

test('a row zooms the map to its marker', async () => {
  await renderMap([CAFE, SHOP]);
  await pressControl('tab', 'List');
  await pressButton(/^Shop/);
  await pressInModal('Close');
  expect(screen.getByLabelText(/^(Café|Shop)$/)).toHaveAccessibleName('Shop');
});

test('a wide window shows the list without a tab', async () => {
  await renderMap([CAFE], { orientation: 'landscape' });
  expect(screen.getByText('Window seat')).toBeOnTheScreen();
});

test('without a map the list is shown', async () => {
  await renderMap([CAFE], WITHOUT_MAP);
  expect(screen.getByText('Window seat')).toBeOnTheScreen();
});

test('without a map a note is added by its coordinates', async () => {
  const { collection } = await renderMap([], WITHOUT_MAP);
  await pressButton('New map note');
  await enterText('Title', 'Hotel');
  await enterText('Latitude, longitude', '48.85, 2.35');
  await pressInModal('Save');
  expect(collection.getRecords()).toMatchObject([
    { title: 'Hotel', lat: 48.85, lon: 2.35 },
  ]);
});
