import {
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createNativeFiles } from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const files = createNativeFiles();

beforeEach(() => jest.resetAllMocks());

test('readText decodes UTF-8', async () => {
  jest.mocked(readFile).mockResolvedValue('YeethvCfmIA=');
  await expect(files.readText('notes/a.txt')).resolves.toBe('a筆😀');
});

test('writeText encodes UTF-8', async () => {
  await files.writeText('notes/a.txt', 'a筆😀');
  expect(writeFile).toHaveBeenCalledWith(
    '/documents/notes/a.txt',
    'YeethvCfmIA=',
    'base64',
  );
});

test('writeText creates the directory', async () => {
  await files.writeText('notes/a.txt', '');
  expect(mkdir).toHaveBeenCalledWith('/documents/notes');
});

test('writeText rejects when the write fails', async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error('ENOSPC'));
  await expect(files.writeText('notes/a.txt', 'a')).rejects.toThrow('ENOSPC');
});

test('removeFile ignores a missing file', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await files.removeFile('notes/a.txt');
  expect(unlink).not.toHaveBeenCalled();
});

test('listFiles returns relative paths', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  jest.mocked(readdir).mockResolvedValue(['a.txt']);
  await expect(files.listFiles('notes')).resolves.toEqual(['notes/a.txt']);
});

test('listFiles returns no paths for a missing directory', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await expect(files.listFiles('notes')).resolves.toEqual([]);
});
