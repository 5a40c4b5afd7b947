import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../services/textRecognizer';

export function createNativeTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      // The Japanese model also reads Latin script.
      const { text } = await TextRecognition.recognize(
        imageUri,
        TextRecognitionScript.JAPANESE,
      );
      return text;
    },
  };
}
