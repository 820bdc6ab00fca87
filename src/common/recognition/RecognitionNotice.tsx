import CameraOff from 'lucide-react-native/icons/camera-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ear from 'lucide-react-native/icons/ear';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pointer from 'lucide-react-native/icons/pointer';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { Notice } from '../../ui/Notice';

const NOTICES = {
  offline: { icon: WifiOff, hint: 'typeInstead' },
  timeout: { icon: ClockAlert, hint: 'typeInstead' },
  unavailable: { icon: CloudOff, hint: 'typeInstead' },
  cameraDenied: { icon: CameraOff, hint: 'useGallery' },
  cameraFailed: { icon: CameraOff, hint: 'useGallery' },
  photoUnreadable: { icon: ImageOff, hint: 'retakePhoto' },
  noNumbers: { icon: SearchX, hint: 'retakePhoto' },
  microphoneDenied: { icon: MicOff, hint: 'typeInstead' },
  recordingFailed: { icon: MicOff, hint: 'speakAgain' },
  holdRequired: { icon: Pointer, hint: 'releaseToFinish' },
  silence: { icon: Ear, hint: 'speakAgain' },
} as const;

export type FailureCode = keyof typeof NOTICES;

interface RecognitionNoticeProps {
  code: FailureCode;
  onRetry?: () => void;
  onClose?: () => void;
}

export function RecognitionNotice({
  code,
  onRetry,
  onClose,
}: RecognitionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const { icon, hint } = NOTICES[code];
  const action =
    code === 'cameraDenied' || code === 'microphoneDenied'
      ? { label: t('common.openSettings'), onPress: appLifecycle.openSystemSettings }
      : onRetry && { label: t('common.tryAgain'), onPress: onRetry };
  return (
    <Notice
      icon={icon}
      title={t(`recognition.failures.${code}`)}
      message={t(`recognition.hints.${hint}`)}
      action={action}
      onClose={onClose}
    />
  );
}
