import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraSession } from '../../../services/Camera';
import type { Photo } from '../../../services/Photo';
import { useServices } from '../../../services/ServicesContext';
import { IconButton } from '../../../ui/IconButton';
import { Overlay } from '../../../ui/overlays/Overlay';
import { Text } from '../../../ui/Text';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { ResultThemeProvider, useTheme } from '../../../ui/theme/ThemeContext';
import { Touchable } from '../../../ui/Touchable';
import { useLifecycleListener } from '../../lifecycle/useLifecycleListener';
import { useAbortableTask } from '../useAbortableTask';
import { FramingGuide } from './FramingGuide';

interface CameraScreenProps {
  onCapture: (photo: Photo) => void;
  onFailure: () => void;
  onClose: () => void;
}

function TorchButton({ session }: { session: CameraSession }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);
  return (
    <IconButton
      icon={Flashlight}
      label={t('scan.torch')}
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'accent' : 'muted'}
      onPress={() => {
        session.setTorch(!isOn);
        setIsOn(!isOn);
      }}
    />
  );
}

function ShutterButton({
  session,
  onCapture,
  onFailure,
}: Omit<CameraScreenProps, 'onClose'> & { session: CameraSession | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startTask } = useAbortableTask();
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto() {
    const signal = startTask();
    setIsCapturing(true);
    const photo = await session?.takePhoto().catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    return photo ? onCapture(photo) : onFailure();
  }

  return (
    <Touchable
      label={t('scan.takePhoto')}
      disabled={session === null || isCapturing}
      onPress={capturePhoto}
      style={[styles.shutter, { borderColor: colors.text }]}
    >
      <View style={[styles.shutterFace, { backgroundColor: colors.text }]}>
        {isCapturing && <ActivityIndicator color={colors.background} />}
      </View>
    </Touchable>
  );
}

function CameraPanel({ onCapture, onFailure, onClose }: CameraScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { Viewfinder } = useServices().loadCamera();
  const [session, setSession] = useState<CameraSession | null>(null);
  useLifecycleListener('background', onClose);
  return (
    <View
      role="dialog"
      aria-label={t('scan.camera')}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} variant="muted" onPress={onClose} />
        <Text role="heading" variant="bodyStrong" align="center" style={styles.title}>
          {t('scan.framingHint')}
        </Text>
        <View style={styles.torch}>{session?.hasTorch && <TorchButton session={session} />}</View>
      </View>
      <View style={styles.viewfinder}>
        <Viewfinder onStart={setSession} onFailure={onFailure} />
        <FramingGuide />
      </View>
      <ShutterButton session={session} onCapture={onCapture} onFailure={onFailure} />
    </View>
  );
}

/** The full-screen camera, open for as long as it is mounted. It is dark in both themes. */
export function CameraScreen(props: CameraScreenProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <ResultThemeProvider>
        <CameraPanel {...props} />
      </ResultThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  header: {
    alignSelf: 'stretch',
    padding: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
  torch: { width: MIN_TOUCH_SIZE },
  // The photo's own shape, so that the user sees what will be sent.
  viewfinder: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1, overflow: 'hidden' },
  shutter: {
    width: 76,
    height: 76,
    marginVertical: 24,
    padding: 4,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  shutterFace: { flex: 1, borderRadius: RADII.pill, justifyContent: 'center' },
});
