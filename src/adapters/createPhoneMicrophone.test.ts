import { getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

import { createPhoneMicrophone } from './createPhoneMicrophone';

const mockFile = { bytes: async () => new Uint8Array([7]), delete: jest.fn() };
const mockRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: jest.fn(),
};

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: async () => undefined,
}));

const microphone = createPhoneMicrophone();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, response) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await microphone.getPermission()).toBe(expected);
});

test.each([
  ['silence', -160, 0],
  ['full scale', 0, 1],
  ['a stopped recorder', undefined, 0],
])('reports the level of %s', async (_name, metering, expected) => {
  mockRecorder.getStatus.mockReturnValue({ metering });
  const session = await microphone.startRecording();

  expect(session.getLevel()).toBe(expected);
});

test('returns the bytes of the recording', async () => {
  const session = await microphone.startRecording();

  expect(await session.stopRecording()).toEqual(new Uint8Array([7]));
});

test('deletes the file of the recording', async () => {
  const session = await microphone.startRecording();

  await session.stopRecording();

  expect(mockFile.delete).toHaveBeenCalled();
});

test('leaves recording mode when the recorder fails to start', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is in use'));

  await microphone.startRecording().catch(() => undefined);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

test('resets a prepared recorder that fails to start', async () => {
  mockRecorder.record.mockImplementationOnce(() => {
    throw new Error('The microphone is in use');
  });

  await microphone.startRecording().catch(() => undefined);

  expect(mockRecorder.stop).toHaveBeenCalled();
});
