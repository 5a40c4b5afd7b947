import { NativeModules } from 'react-native';

const IMAGE_URI = 'file:///documents/temporary/card.jpg';

const vision = { recognizeText: jest.fn() };
const mlKit = { recognize: jest.fn() };

// Each adapter looks up its native module when it loads.
NativeModules.FudebakoTextRecognition = vision;
NativeModules.TextRecognition = mlKit;
const iosRecognizer =
  require('../../src/native/textRecognizer').createNativeTextRecognizer();
const androidRecognizer =
  require('../../src/native/textRecognizer.android').createNativeTextRecognizer();

describe.each([
  {
    platform: 'iOS',
    recognizer: iosRecognizer,
    nativeMethod: vision.recognizeText,
    nativeResult: '見本\nTaro',
    expectedArguments: [IMAGE_URI],
  },
  {
    platform: 'Android',
    recognizer: androidRecognizer,
    nativeMethod: mlKit.recognize,
    nativeResult: { text: '見本\nTaro', blocks: [] },
    expectedArguments: [IMAGE_URI, 'Japanese'],
  },
])(
  '$platform',
  ({ recognizer, nativeMethod, nativeResult, expectedArguments }) => {
    beforeEach(() => {
      nativeMethod.mockResolvedValue(nativeResult);
    });

    test('recognizeText passes the image to the native module', async () => {
      await recognizer.recognizeText(IMAGE_URI);
      expect(nativeMethod).toHaveBeenLastCalledWith(...expectedArguments);
    });

    test('recognizeText returns the lines', async () => {
      expect(await recognizer.recognizeText(IMAGE_URI)).toBe('見本\nTaro');
    });

    test('recognizeText rejects when recognition fails', async () => {
      nativeMethod.mockRejectedValue(new Error('failed'));
      await expect(recognizer.recognizeText(IMAGE_URI)).rejects.toThrow(
        'failed',
      );
    });
  },
);
