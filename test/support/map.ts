import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { applyChange, renderApp } from './app';

export const CAFE = {
  title: 'Café',
  note: 'Window seat',
  lat: 35.68,
  lon: 139.76,
};
export const SHOP = { title: 'Shop', note: 'インク', lat: 34.7, lon: 135.5 };

/** Each note's id is its title. */
export async function renderMap(mapNotes, options) {
  const app = await renderApp({
    link: '/map',
    seedData({ stores }) {
      for (const mapNote of mapNotes) {
        stores.collections.mapNotes.createRecord(mapNote, mapNote.title);
      }
    },
    ...options,
  });
  return { ...app, collection: app.stores.collections.mapNotes };
}

/** Null for a marker outside the visible region. */
export function queryMarker(title) {
  return screen.queryByRole('button', { name: title });
}

export function longPressMapCenter() {
  return applyChange(() =>
    fireGestureHandler(getByGestureTestId('map-long-press'), [
      { state: State.ACTIVE, x: 195, y: 422 },
    ]),
  );
}

/** With one note on the map, 39 pixels are 0.001° of longitude. */
export function dragMarker(title, translationX) {
  return applyChange(() =>
    fireGestureHandler(getByGestureTestId(`marker-drag-${title}`), [
      { translationX, translationY: 0 },
    ]),
  );
}
