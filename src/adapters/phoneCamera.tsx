import { File } from 'expo-file-system';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';

import type { Camera, ViewfinderProps } from '../services/Camera';
import type { Photo } from '../services/Photo';
import { downscalePhoto } from './downscalePhoto';

async function capturePhoto(photoOutput: CameraPhotoOutput): Promise<Photo> {
  const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
  const uri = `file://${filePath}`;
  try {
    return await downscalePhoto(uri);
  } finally {
    new File(uri).delete();
  }
}

function Viewfinder({ onStart, onFailure }: ViewfinderProps): ReactElement {
  const cameraView = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  function reportSession() {
    const controller = cameraView.current?.controller;
    onStart({
      hasTorch: controller?.device.hasTorch ?? false,
      // Android rejects a torch change that a newer one supersedes.
      setTorch: (isOn) => void controller?.setTorchMode(isOn ? 'on' : 'off').catch(() => undefined),
      takePhoto: () => capturePhoto(photoOutput),
    });
  }

  return (
    <CameraView
      ref={cameraView}
      isActive
      device="back"
      outputs={[photoOutput]}
      // The motion sensor gives an arbitrary orientation while the phone points down at a table.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={reportSession}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCamera: Camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
