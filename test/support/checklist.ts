import { screen } from '@testing-library/react-native';
import { seedChecklist } from './checklistStore';
import {
  applyChange,
  finishAnimations,
  pressButton,
  renderApp,
  restartApp,
} from './app';

/** Launches the app with one checklist. `options` are those of `seedChecklist`. */
export async function renderChecklists({
  now,
  link = '/checklist',
  ...options
} = {}) {
  const app = await renderApp({
    now,
    link,
    seedData: launch => seedChecklist(launch, options),
  });
  await finishAnimations();
  return app;
}

export async function openDetail() {
  await pressButton(/^Morning/);
  await finishAnimations();
}

export async function renderDetail(options) {
  const app = await renderChecklists(options);
  await openDetail();
  return app;
}

export function restartOnDetail(app) {
  return restartApp(app, { link: `checklist/${getStoredChecklist(app).id}` });
}

export async function renderHistory(options) {
  const app = await renderDetail(options);
  await pressButton('History');
  return app;
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function getItemTexts() {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

export function setWallTime(app, time) {
  return applyChange(() => app.services.clock.setWallTime(Date.parse(time)));
}

export function getStoredChecklist(app) {
  return app.stores.collections.checklists.getRecords()[0];
}
