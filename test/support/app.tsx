import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes';
import { createFakeMemory } from '../../dev/fakes/memory';
import { createStores } from '../../src/stores';
import { hideToast } from '../../src/utils/toast';
import { loadStores } from './stores';
import { installFakeTimers } from './time';

/** Long enough for a modal to open or close. */
const ANIMATION_MS = 300;

const WINDOW_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

const backListeners = new Set();
let runningStores;

// The tests run as iOS, whose BackHandler ignores its listeners.
BackHandler.addEventListener = (_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
};

afterEach(() => {
  runningStores?.startup.stopApp();
  act(hideToast);
});

function setOrientation(orientation) {
  const size = { ...WINDOW_SIZES[orientation], scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

async function launchApp(memory, { link, configureServices }) {
  const services = createFakeServices(memory);
  services.linking.setInitialUrl(link && `fudebako://${link}`);
  await configureServices?.(services);
  const stores = createStores(services);
  runningStores = stores;
  render(<App services={services} stores={stores} />);
  await act(stores.startup.startApp);
  await advanceClock(0);
  return { memory, services, stores };
}

/**
 * Launches the app on fakes, with fake timers.
 * - `link`: the path of the launch URL, such as `/memo`.
 * - `seedData({ stores, services })`: stores records, as an earlier launch would have.
 * - `configureServices(services)`: sets up the fakes of this launch.
 */
export async function renderApp({
  now,
  orientation = 'portrait',
  seedData,
  ...launchOptions
} = {}) {
  installFakeTimers(now);
  setOrientation(orientation);
  const memory = createFakeMemory();
  if (seedData) {
    const earlierLaunch = await loadStores(memory);
    await seedData(earlierLaunch);
    await earlierLaunch.stores.database.flushWrites();
  }
  return launchApp(memory, launchOptions);
}

/** Ends `app` as the system would, with no chance to save, and launches it again. */
export function restartApp(app, launchOptions = {}) {
  app.services.keyValueStorage.setFault('writeError');
  app.services.files.setFault('writeError');
  app.stores.startup.stopApp();
  screen.unmount();
  return launchApp(app.memory, launchOptions);
}

export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each round renders one step of: a screen's code loads, its data loads, it shows.
  for (let round = 0; round < 3; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export function finishAnimations() {
  return advanceClock(ANIMATION_MS);
}

/** Runs a change to a fake or a store, and renders its result. */
export async function applyChange(change) {
  await act(async () => {
    await change();
  });
  await advanceClock(0);
}

/** Presses a control without letting time pass. */
export function pressControl(role, name) {
  return applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a control of a bottom sheet or dialog, and waits for it to close. */
export async function pressInModal(name, role = 'button') {
  await finishAnimations();
  await pressControl(role, name);
  await finishAnimations();
}

/** Opens the action sheet of the button named `menuName`, and presses one of its rows. */
export async function chooseAction(menuName, actionName) {
  await pressButton(menuName);
  await pressInModal(actionName);
}

/** Presses Android's back, which calls the newest listeners until one handles it. */
export function pressSystemBack() {
  return applyChange(() => [...backListeners].findLast(listener => listener()));
}

export function enterText(label, text) {
  return applyChange(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function rotateDevice(orientation) {
  return applyChange(() => setOrientation(orientation));
}

export function setLifecycleState(app, state) {
  return applyChange(() => app.services.lifecycle.setState(state));
}

export function fireNativeEvent(element, eventName, nativeEvent) {
  return applyChange(() => fireEvent(element, eventName, { nativeEvent }));
}

export function runAccessibilityAction(element, actionName) {
  return fireNativeEvent(element, 'accessibilityAction', { actionName });
}

/** Presses twice with no render in between. */
export function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  return applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Presses a row or chip, and waits for the modal or screen that it closes or opens. */
export async function pressText(text) {
  await finishAnimations();
  await applyChange(() => fireEvent.press(screen.getByText(text)));
  await finishAnimations();
}
