import { Platform, Vibration } from 'react-native';
import type SoundClass from 'react-native-sound';
import type { Alarm } from '../services/alarm';

const LOOP_FOREVER = -1;

function startAlarm(): () => void {
  // Required here, so that launch does not create the native module. Unlike
  // `import()` it is synchronous, so the alarm starts in the same call.
  const Sound: typeof SoundClass = require('react-native-sound').default;
  const isIos = Platform.OS === 'ios';
  let isStopped = false;

  // Both categories sound in silent mode. On iOS the library pairs `mixWithOthers`
  // with a Bluetooth option that only the recording categories accept.
  Sound.setCategory(isIos ? 'Playback' : 'Alarm', !isIos);
  const sound = new Sound('alarm.wav', Sound.MAIN_BUNDLE, error => {
    // `release` and `setNumberOfLoops` have no effect until the file has loaded.
    if (isStopped) {
      sound.release();
    } else if (!error) {
      sound.setNumberOfLoops(LOOP_FOREVER).play();
    }
  });
  // iOS takes the pauses between fixed pulses. Android alternates pause and pulse.
  Vibration.vibrate(isIos ? [0, 1200] : [0, 500, 700], true);

  return () => {
    isStopped = true;
    sound.stop().release();
    Vibration.cancel();
  };
}

export function createNativeAlarm(): Alarm {
  return { startAlarm };
}
