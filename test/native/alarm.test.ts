import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { createNativeAlarm } from '../../src/native/alarm';

jest.mock('react-native-sound', () => {
  const MockSound = Object.assign(jest.fn(), {
    MAIN_BUNDLE: '/bundle',
    setCategory: jest.fn(),
  });
  for (const methodName of ['setNumberOfLoops', 'play', 'stop', 'release']) {
    MockSound.prototype[methodName] = jest.fn().mockReturnThis();
  }
  return { __esModule: true, default: MockSound };
});

const { startAlarm } = createNativeAlarm();

function finishLoading(error = null) {
  Sound.mock.lastCall[2](error);
}

beforeEach(() => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  jest.spyOn(Vibration, 'cancel').mockImplementation();
  jest.clearAllMocks();
});

test('loads the bundled sound', () => {
  startAlarm();
  expect(Sound).toHaveBeenCalledWith(
    'alarm.wav',
    '/bundle',
    expect.any(Function),
  );
});

test.each([
  ['ios', 'Playback', false],
  ['android', 'Alarm', true],
])('on %s uses the category %s', (platform, category, mixWithOthers) => {
  jest.replaceProperty(Platform, 'OS', platform);
  startAlarm();
  expect(Sound.setCategory).toHaveBeenCalledWith(category, mixWithOthers);
});

test('plays in a loop once the sound has loaded', () => {
  startAlarm();
  finishLoading();
  expect(Sound.prototype.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(Sound.prototype.play).toHaveBeenCalledTimes(1);
});

test('does not play when it was stopped while loading', () => {
  startAlarm()();
  finishLoading();
  expect(Sound.prototype.play).not.toHaveBeenCalled();
});

test('only vibrates when the sound fails to load', () => {
  startAlarm();
  finishLoading({ message: 'resource not found' });
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(Sound.prototype.play).not.toHaveBeenCalled();
});

test('stopping releases the sound', () => {
  const stopAlarm = startAlarm();
  finishLoading();
  stopAlarm();
  expect(Sound.prototype.release).toHaveBeenCalledTimes(1);
});

test('stopping cancels the vibration', () => {
  const stopAlarm = startAlarm();
  stopAlarm();
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
