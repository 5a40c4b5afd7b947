import { createNativeLocalAi } from '../../src/native/localAi';
import NativeLocalAi from '../../src/native/specs/NativeLocalAi';

jest.mock('../../src/native/specs/NativeLocalAi', () => ({
  getAvailability: jest.fn(),
  extractRecord: jest.fn(),
}));

const localAi = createNativeLocalAi();

test.each([
  ['available', { available: true }],
  ['unsupportedDevice', { available: false, reason: 'unsupportedDevice' }],
  ['disabled', { available: false, reason: 'disabled' }],
  ['modelNotReady', { available: false, reason: 'modelNotReady' }],
])('isAvailable maps %s', async (status, expected) => {
  NativeLocalAi.getAvailability.mockResolvedValue(status);
  expect(await localAi.isAvailable()).toEqual(expected);
});

test('extract sends the instructions apart from the text', async () => {
  await localAi.extract('会議は十時');
  expect(NativeLocalAi.extractRecord).toHaveBeenLastCalledWith(
    expect.stringContaining('{"type":"memo","title":"","body":""}'),
    '会議は十時',
  );
});

test('extract returns the reply unchanged', async () => {
  NativeLocalAi.extractRecord.mockResolvedValueOnce('```json\n{}\n```');
  expect(await localAi.extract('会議')).toBe('```json\n{}\n```');
});

test('extract rejects when the model fails', async () => {
  NativeLocalAi.extractRecord.mockRejectedValueOnce(new Error('failed'));
  await expect(localAi.extract('会議')).rejects.toThrow('failed');
});
