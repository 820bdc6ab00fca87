import { fireEvent, render, screen } from '@testing-library/react-native';

import { mockImages } from '../../test/mockImageLibraries';
import { phoneCamera } from './phoneCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/capture.jpg' }) }),
}));

const controller = { device: { hasTorch: true }, setTorchMode: jest.fn(async () => undefined) };

function startSession() {
  const onStart = jest.fn();
  render(<phoneCamera.Viewfinder onStart={onStart} />, { createNodeMock: () => ({ controller }) });
  fireEvent(screen.root, 'started');
  return onStart.mock.calls[0][0];
}

test('returns the downscaled photo', async () => {
  expect(await startSession().takePhoto()).toEqual({ base64: 'AAEC', width: 800, height: 600 });
});

test('deletes the full-size capture', async () => {
  await startSession().takePhoto();

  expect(mockImages.deletedUris).toContain('file:///tmp/capture.jpg');
});

test('turns on the torch', () => {
  startSession().setTorch(true);

  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
});
