import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  finishAnimations,
  pressButton,
  pressControl,
  restartApp,
  setLifecycleState,
} from '../../support/app';
import { renderPhotoList } from '../../support/photo';

async function renderSlideshow(ids) {
  const app = await renderPhotoList(ids);
  await pressButton('Play');
  return app;
}

function getPositionLabel() {
  return screen.getByLabelText(/^Photo \d+ of/).props.accessibilityLabel;
}

/** The content of a seeded photo is its id, which the fake puts in a data URI. */
function getMountedPhotoIds() {
  return screen
    .getAllByTestId('slide-image')
    .map(image => atob(image.props.source.uri.split(',')[1]));
}

function emitImageEvent(layerIndex, eventName) {
  return applyChange(() =>
    fireEvent(screen.getAllByTestId('slide-image')[layerIndex], eventName),
  );
}

describe('playback', () => {
  test('starts at the tapped photo', async () => {
    await renderPhotoList();
    await pressButton('Photo 2');
    expect(getPositionLabel()).toBe('Photo 2 of 3');
  });

  test.each([
    [3, 2999, 'Photo 1 of 3'],
    [3, 3000, 'Photo 2 of 3'],
    [60, 59_999, 'Photo 1 of 3'],
    [60, 60_000, 'Photo 2 of 3'],
  ])(
    'with a %i s interval, after %i ms shows %s',
    async (slideInterval, elapsedMs, expectedLabel) => {
      const { stores } = await renderSlideshow();
      await applyChange(() => stores.settings.updateState({ slideInterval }));
      await advanceClock(elapsedMs);
      expect(getPositionLabel()).toBe(expectedLabel);
    },
  );

  test('wraps from the first photo back to the last', async () => {
    await renderSlideshow();
    await pressButton('Previous photo');
    expect(getPositionLabel()).toBe('Photo 3 of 3');
  });

  test('restarts the interval after a manual step', async () => {
    await renderSlideshow();
    await advanceClock(3000);
    await pressButton('Next photo');
    await advanceClock(9000);
    expect(getPositionLabel()).toBe('Photo 2 of 3');
  });

  test('does not advance while paused', async () => {
    await renderSlideshow();
    await pressButton('Pause');
    await advanceClock(10_000);
    expect(getPositionLabel()).toBe('Photo 1 of 3');
  });

  test('keeps its shuffled order when a removed photo is purged', async () => {
    const { stores } = await renderPhotoList([...'abcdefghijklmnop']);
    await applyChange(() => stores.photo.removePhotos(['a']));
    await pressControl('checkbox', 'Shuffle');
    await pressButton('Play');
    await pressButton('Pause');
    const expectedIds = getMountedPhotoIds();
    await advanceClock(61_000);
    expect(getMountedPhotoIds()).toEqual(expectedIds);
  });

  test('does not advance in the background', async () => {
    const app = await renderSlideshow();
    await setLifecycleState(app, 'background');
    await advanceClock(10_000);
    expect(getPositionLabel()).toBe('Photo 1 of 3');
  });
});

describe('images', () => {
  test('mounts only the current and the next photo', async () => {
    await renderSlideshow();
    expect(getMountedPhotoIds()).toEqual(['a', 'b']);
  });

  test('releases the previous photo after the cross-fade', async () => {
    await renderSlideshow();
    await emitImageEvent(1, 'load');
    await pressButton('Next photo');
    await finishAnimations();
    expect(getMountedPhotoIds()).toEqual(['b', 'c']);
  });

  test('keeps the previous photo until the next has loaded', async () => {
    await renderSlideshow();
    await pressButton('Next photo');
    await finishAnimations();
    expect(getMountedPhotoIds()).toEqual(['a', 'b']);
  });

  test('explains a photo that cannot be decoded', async () => {
    await renderSlideshow(['a']);
    await emitImageEvent(0, 'error');
    expect(screen.getByText(/cannot be shown/)).toBeOnTheScreen();
  });
});

describe('keep-awake', () => {
  test('is on while playing', async () => {
    const { services } = await renderSlideshow();
    expect(services.display.state.getState().isKeptAwake).toBe(true);
  });

  test.each(['Pause', 'Close'])('is off after %s', async label => {
    const { services } = await renderSlideshow();
    await pressButton(label);
    expect(services.display.state.getState().isKeptAwake).toBe(false);
  });
});

describe('controls', () => {
  test('hide after 4 seconds of playback', async () => {
    await renderSlideshow();
    await advanceClock(4000);
    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  test('return on a tap', async () => {
    await renderSlideshow();
    await advanceClock(4000);
    await pressButton('Photo 1 of 3');
    expect(screen.getByLabelText('Close')).toBeOnTheScreen();
  });

  test('stay while paused', async () => {
    await renderSlideshow();
    await pressButton('Pause');
    await advanceClock(4000);
    expect(screen.getByLabelText('Close')).toBeOnTheScreen();
  });

  test('crop the photo on Fill the screen', async () => {
    await renderSlideshow(['a']);
    await pressControl('switch', 'Fill the screen');
    expect(screen.getByTestId('slide-image')).toHaveProp('resizeMode', 'cover');
  });
});

test('a double tap on Close returns to the gallery', async () => {
  await renderSlideshow();
  await doubleTapButton('Close');
  await finishAnimations();
  expect(screen.getByText('3 photos')).toBeOnTheScreen();
});

test('shows the clock that was turned on before a restart', async () => {
  const app = await renderPhotoList();
  await pressControl('checkbox', 'Clock');
  await restartApp(app, { link: '/photo' });
  await pressButton('Play');
  expect(screen.getByText('9:41')).toBeOnTheScreen();
});
