import { useState } from 'react';

import type { Photo } from '../../../services/Photo';
import type { ExtractedNumbers } from '../../../services/RecognitionService';
import { useServices } from '../../../services/ServicesContext';
import { useLifecycleListener } from '../../lifecycle/useLifecycleListener';
import type { FailureCode } from '../RecognitionNotice';
import { useAbortableTask } from '../useAbortableTask';

type ScanState =
  | { status: 'idle'; photo?: undefined }
  | { status: 'reading'; photo: Photo }
  | ({ status: 'recognized'; photo: Photo } & ExtractedNumbers)
  | { status: 'failed'; code: FailureCode; photo?: Photo; retry?: () => void };

interface PhotoScan {
  state: ScanState;
  /** The source that the user is now choosing a photo from. */
  activeSource: 'camera' | 'gallery' | null;
  openCamera: () => void;
  closeCamera: () => void;
  reportCameraFailure: () => void;
  openGallery: () => void;
  readPhoto: (photo: Photo) => void;
  cancelReading: () => void;
}

const IDLE: ScanState = { status: 'idle' };

/** Gets a photo from the camera or the gallery, and has the backend read its numbers. */
export function usePhotoScan(): PhotoScan {
  const { gallery, loadCamera, network, recognition } = useServices();
  const { startTask, abortTask } = useAbortableTask();
  const [state, setState] = useState<ScanState>(IDLE);
  const [activeSource, setActiveSource] = useState<PhotoScan['activeSource']>(null);

  useLifecycleListener('foreground', () => {
    if (
      state.status === 'failed' &&
      state.code === 'cameraDenied' &&
      loadCamera().hasPermission()
    ) {
      setState(IDLE);
    }
  });

  async function recognizePhoto(photo: Photo, signal: AbortSignal): Promise<ScanState> {
    const result = await recognition.extractNumbers(photo.base64, signal);
    if (result.status === 'ok') {
      return result.value.numbers.length > 0
        ? { ...result.value, status: 'recognized', photo }
        : { status: 'failed', code: 'noNumbers', photo };
    }
    if (result.code === 'unreadable') {
      return { status: 'failed', code: 'photoUnreadable', photo };
    }
    const code = (await network.isConnected()) ? result.code : 'offline';
    return { status: 'failed', code, photo, retry: () => readPhoto(photo) };
  }

  async function readPhoto(photo: Photo) {
    const signal = startTask();
    setActiveSource(null);
    setState({ status: 'reading', photo });
    const finalState = await recognizePhoto(photo, signal);
    if (!signal.aborted) {
      setState(finalState);
    }
  }

  async function openCamera() {
    const camera = loadCamera();
    if (camera.hasPermission() || (await camera.requestPermission())) {
      setActiveSource('camera');
    } else {
      setState({ status: 'failed', code: 'cameraDenied' });
    }
  }

  async function openGallery() {
    const signal = startTask();
    setActiveSource('gallery');
    try {
      const photo = await gallery.pickPhoto();
      if (photo !== null && !signal.aborted) {
        void readPhoto(photo);
      }
    } catch {
      setState({ status: 'failed', code: 'photoUnreadable' });
    }
    setActiveSource(null);
  }

  return {
    state,
    activeSource,
    openCamera,
    closeCamera: () => setActiveSource(null),
    reportCameraFailure() {
      setActiveSource(null);
      setState({ status: 'failed', code: 'cameraFailed', retry: openCamera });
    },
    openGallery,
    readPhoto,
    cancelReading() {
      abortTask();
      setState(IDLE);
    },
  };
}
