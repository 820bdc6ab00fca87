import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { advanceTime, pressButton, toggleSwitch } from '../../../../test/userActions';

let services;
let camera;

beforeEach(async () => {
  services = await renderApp();
  camera = services.loadCamera();
  await pressButton('Number to Words');
  await pressButton('Scan');
});

test('says that the photo is sent and not kept', () => {
  expect(screen.getByText('The photo is sent to be read, and is not kept.')).toBeOnTheScreen();
});

test('fills the field with a number from a gallery photo', async () => {
  await pressButton('Gallery');

  await pressButton('1,250.75');

  expect(screen.getByDisplayValue('1250.75')).toBeVisible();
});

test('sends nothing when the gallery is cancelled', async () => {
  services.gallery.photo = null;

  await pressButton('Gallery');

  expect(services.recognition.requests).toEqual([]);
});

test('reports a gallery file that cannot be opened', async () => {
  services.gallery.pickPhoto = () => Promise.reject(new Error('Unsupported file type'));

  await pressButton('Gallery');

  expect(screen.getByText('Couldn’t read this photo')).toBeOnTheScreen();
});

describe('the camera', () => {
  beforeEach(() => pressButton('Camera'));

  test('sends the photo that it takes', async () => {
    await pressButton('Take photo');

    expect(services.recognition.requests).toMatchObject([{ content: camera.photo.base64 }]);
  });

  test('has a torch', async () => {
    await toggleSwitch('Torch');

    expect(camera.isTorchOn).toBe(true);
  });
});

test('sends no photo when the camera is closed during the capture', async () => {
  camera.takePhoto = () => new Promise((resolve) => setTimeout(resolve, 1000, camera.photo));
  await pressButton('Camera');
  await pressButton('Take photo');

  await pressButton('Close');
  await advanceTime(1000);

  expect(services.recognition.requests).toEqual([]);
});

test('reports a failed capture', async () => {
  camera.takePhoto = () => Promise.reject(new Error('The camera is in use'));
  await pressButton('Camera');

  await pressButton('Take photo');

  expect(screen.getByText('Couldn’t use the camera')).toBeOnTheScreen();
});

describe('a denied camera permission', () => {
  beforeEach(async () => {
    camera.isPermissionGranted = false;
    await pressButton('Camera');
  });

  test('offers the system settings', async () => {
    await pressButton('Open settings');

    expect(services.appLifecycle.systemSettingsOpenCount).toBe(1);
  });

  test('leaves the gallery available', () => {
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
  });

  test('is cleared on return from granting it', () => {
    camera.isPermissionGranted = true;

    act(() => services.appLifecycle.emitState('foreground'));

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

describe('a request', () => {
  test('without digits shows "No numbers found"', async () => {
    services.recognition.extractedNumbers = { numbers: [] };

    await pressButton('Gallery');

    expect(screen.getByText('No numbers found')).toBeOnTheScreen();
  });

  test.each([
    ['that the backend refuses', false, 'Service unavailable'],
    ['that loses its connection', true, 'Needs internet'],
  ])('%s says so', async (_name, isOffline, expected) => {
    services.recognition.errorCode = 'unavailable';
    services.network.isOffline = isOffline;

    await pressButton('Gallery');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('that timed out is retried with the same photo', async () => {
    services.recognition.errorCode = 'timeout';
    await pressButton('Gallery');
    services.recognition.errorCode = null;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: '1,250.75' })).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])('is aborted by %s', async (buttonName) => {
    services.recognition.delayMs = 3000;
    await pressButton('Gallery');

    await pressButton(buttonName);

    expect(services.recognition.requests[0].signal.aborted).toBe(true);
  });

  test('shows no reply after Cancel', async () => {
    services.recognition.delayMs = 3000;
    await pressButton('Gallery');

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(screen.queryByText('1,250.75')).toBeNull();
  });
});
