import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/clipboard';

export function createNativeClipboard(): Clipboard {
  return {
    getText: () => NativeClipboard.getString(),
    setText: text => NativeClipboard.setString(text),
  };
}
