import { launchImageLibrary } from 'react-native-image-picker';

import { mockImages } from '../../test/mockImageLibraries';
import { phoneGallery } from './phoneGallery';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await phoneGallery.pickPhoto()).toBeNull();
});

test('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(phoneGallery.pickPhoto()).rejects.toThrow('others');
});

test('deletes the copy that the picker made', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.jpg' }] });

  await phoneGallery.pickPhoto();

  expect(mockImages.deletedUris).toContain('file:///cache/copy.jpg');
});

test('keeps a file that belongs to the user', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///sdcard/receipt.jpg' }] });

  await phoneGallery.pickPhoto();

  expect(mockImages.deletedUris).not.toContain('file:///sdcard/receipt.jpg');
});
