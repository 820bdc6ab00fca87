import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../../src/services/Camera';
import { getPhotoUri, type Photo } from '../../src/services/Photo';

function StillViewfinder({ camera, onStart }: ViewfinderProps & { camera: FakeCamera }) {
  useEffect(
    () => onStart({ hasTorch: true, setTorch: camera.setTorch, takePhoto: camera.takePhoto }),
    [camera, onStart],
  );
  return <Image source={{ uri: getPhotoUri(camera.photo) }} style={StyleSheet.absoluteFill} />;
}

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  isTorchOn = false;

  constructor(public photo: Photo = { base64: 'camera', width: 1500, height: 2000 }) {}

  hasPermission = () => this.isPermissionGranted;

  requestPermission = async () => this.isPermissionGranted;

  setTorch = (isOn: boolean) => {
    this.isTorchOn = isOn;
  };

  takePhoto = async () => this.photo;

  Viewfinder = (props: ViewfinderProps): ReactElement => (
    <StillViewfinder camera={this} {...props} />
  );
}
