import { Share } from 'react-native';

import { phoneShareSheet } from './phoneShareSheet';

jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves when iOS never reports the outcome of sharing text', async () => {
  Share.share.mockReturnValue(new Promise(() => undefined));

  const sharing = phoneShareSheet.shareText('42');
  jest.runAllTimers();

  await expect(sharing).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  Share.share.mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(phoneShareSheet.shareText('42')).rejects.toThrow('Failed to open share dialog');
});
