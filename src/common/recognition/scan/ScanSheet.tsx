import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { KEY_GAP } from '../../../ui/theme/metrics';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useFormatters } from '../../formatting/useFormatters';
import { PendingRequestRow } from '../PendingRequestRow';
import { RecognitionNotice } from '../RecognitionNotice';
import { CameraScreen } from './CameraScreen';
import { ScanIllustration } from './ScanIllustration';
import { ScannedPhoto } from './ScannedPhoto';
import { usePhotoScan } from './usePhotoScan';

interface ScanSheetProps {
  /** Receives the chosen number as a decimal string. */
  onSelect: (number: string) => void;
  onClose: () => void;
}

function NumberChips({
  numbers,
  onSelect,
}: Pick<ScanSheetProps, 'onSelect'> & { numbers: string[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  useAnnouncement(t('scan.resultsTitle'));
  return (
    <View style={styles.chips}>
      {numbers.map((number, index) => (
        <Chip
          key={number}
          text={formatNumber(number)}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onSelect(number)}
        />
      ))}
    </View>
  );
}

export function ScanSheet({ onSelect, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const scan = usePhotoScan();
  const { state, activeSource } = scan;
  const reading = state.status === 'recognized' ? state : undefined;
  return (
    <>
      <Sheet title={reading ? t('scan.resultsTitle') : t('scan.title')} onClose={onClose}>
        {state.status === 'idle' && <ScanIllustration />}
        {state.photo && (
          <ScannedPhoto
            photo={state.photo}
            regions={reading?.regions}
            likelyTotal={reading?.numbers[0]}
            onSelect={onSelect}
          />
        )}
        {reading && <NumberChips numbers={reading.numbers} onSelect={onSelect} />}
        {state.status === 'failed' && <RecognitionNotice code={state.code} onRetry={state.retry} />}
        {state.status === 'reading' ? (
          <PendingRequestRow label={t('scan.reading')} onCancel={scan.cancelReading} />
        ) : (
          <ButtonRow>
            <Button
              variant="surface"
              icon={CameraIcon}
              label={t('scan.camera')}
              isDisabled={activeSource === 'gallery'}
              onPress={scan.openCamera}
            />
            <Button
              variant="surface"
              icon={ImageIcon}
              label={t('scan.gallery')}
              isBusy={activeSource === 'gallery'}
              onPress={scan.openGallery}
            />
          </ButtonRow>
        )}
        <Text variant="caption" color="textMuted" align="center">
          {t('scan.privacy')}
        </Text>
      </Sheet>
      {activeSource === 'camera' && (
        <CameraScreen
          onCapture={scan.readPhoto}
          onFailure={scan.reportCameraFailure}
          onClose={scan.closeCamera}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
});
