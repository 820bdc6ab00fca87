import type { ComponentType } from 'react';

import type { Photo } from './Photo';

export interface CameraSession {
  hasTorch: boolean;
  setTorch: (isOn: boolean) => void;
  takePhoto: () => Promise<Photo>;
}

export interface ViewfinderProps {
  onStart: (session: CameraSession) => void;
  onFailure: () => void;
}

export interface Camera {
  hasPermission: () => boolean;
  /** Prompts only if the system still allows it, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the back camera's picture. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
