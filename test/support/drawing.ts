import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { addDrawing } from '../fixtures/drawing';
import {
  advanceClock,
  applyChange,
  finishAnimations,
  fireNativeEvent,
  pressButton,
  renderApp,
} from './app';

/** At this size the page has scale 1 and its corner is at (8, 8). */
const VIEW_SIZE = { width: 616, height: 976 };

export function renderGallery(strokeData, options) {
  return renderApp({
    link: '/drawing',
    seedData: app => addDrawing(app, strokeData),
    ...options,
  });
}

export function getPage() {
  return screen.getByRole('img', { name: /page/i });
}

export function resizePageView(layout = VIEW_SIZE) {
  return fireNativeEvent(screen.getByTestId('page-view'), 'layout', { layout });
}

export async function openEditor(buttonName = /^Sketch,/) {
  await pressButton(buttonName);
  await finishAnimations();
  await resizePageView();
}

export async function closeEditor() {
  await pressButton('Back');
  await advanceClock(1000);
}

export async function renderEditor(strokeData, options) {
  const app = await renderGallery(strokeData, options);
  await openEditor();
  return app;
}

/** From (200, 50) to (200, 150) on the page. */
export function dragOnPage() {
  return applyChange(() =>
    fireGestureHandler(getByGestureTestId('canvas-input'), [
      { state: State.BEGAN, x: 208, y: 58 },
      { state: State.ACTIVE, x: 208, y: 58 },
      { state: State.ACTIVE, x: 208, y: 158 },
      { state: State.END, x: 208, y: 158 },
    ]),
  );
}

/** The finger stays on the page. */
export function beginStroke() {
  return applyChange(() =>
    getByGestureTestId('canvas-input').handlers.onBegin({ x: 208, y: 58 }),
  );
}
