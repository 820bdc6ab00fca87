import { getDocumentAsync } from 'expo-document-picker';

import { phoneTextFiles } from './phoneTextFiles';

const mockFile = {
  uri: 'file:///cache/backup.json',
  size: 100,
  text: jest.fn(async () => '{}'),
  write: jest.fn(),
  delete: jest.fn(),
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => mockFile) }));

beforeEach(() => {
  jest.clearAllMocks();
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: mockFile.uri }] });
});

test('reads a file whose size equals the limit', async () => {
  expect(await phoneTextFiles.pickFile(100)).toEqual({ status: 'ok', value: '{}' });
});

test('refuses a file over the limit without reading it', async () => {
  expect(await phoneTextFiles.pickFile(99)).toEqual({ status: 'error', code: 'tooLarge' });
  expect(mockFile.text).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneTextFiles.pickFile(100)).toEqual({ status: 'error', code: 'cancelled' });
});

test('deletes the cached copy even when reading fails', async () => {
  mockFile.text.mockRejectedValueOnce(new Error('Invalid UTF-8'));

  await expect(phoneTextFiles.pickFile(100)).rejects.toThrow('Invalid UTF-8');

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});

test('writes the text and resolves to the URI and size of the file', async () => {
  const file = await phoneTextFiles.writeTemporaryFile('backup.json', '{}');

  expect(mockFile.write).toHaveBeenCalledWith('{}');
  expect(file).toEqual({ uri: 'file:///cache/backup.json', byteCount: 100 });
});
