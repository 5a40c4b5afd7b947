import { decodeText } from '../../src/utils/decodeText';
import { preloadDetector } from '../../src/utils/preloadDetector';

test('preloadDetector leaves no model to unpack for the first file', async () => {
  await preloadDetector();
  // jschardet unpacks each model from base64.
  const createBuffer = jest.spyOn(Buffer, 'from');
  decodeText(Uint8Array.of(0x70, 0x65, 0x6e));
  expect(createBuffer).toHaveBeenCalledTimes(0);
  createBuffer.mockRestore();
});
