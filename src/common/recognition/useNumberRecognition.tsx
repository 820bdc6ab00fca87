import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSpokenNumber } from '../../domain/speech/parseSpokenNumber';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { useFeatureFlags } from '../feature-flags/FeatureFlagsContext';
import type { NumberField } from '../number-input/useNumberField';
import { RecognitionNotice } from './RecognitionNotice';
import { ScanSheet } from './scan/ScanSheet';
import { MicButton } from './voice/MicButton';
import { useVoiceInput } from './voice/useVoiceInput';
import { VoiceStatus } from './voice/VoiceStatus';

interface NumberRecognition {
  /** Scan and Mic, for the field's `accessory`. */
  buttons: ReactElement;
  /** The scan sheet, and the card that goes under the field. */
  panels: ReactElement;
}

/** Lets the user fill `field` by scanning a photo or by speaking. */
export function useNumberRecognition(field: NumberField): NumberRecognition {
  const { t } = useTranslation();
  const { network } = useServices();
  const isScanEnabled = useFeatureFlags().ocr_enabled;
  const [scanStatus, setScanStatus] = useState<'closed' | 'open' | 'offline'>('closed');
  const [textAtScan, setTextAtScan] = useState(field.text);
  const voiceInput = useVoiceInput({
    content: field.text,
    parseTranscript: parseSpokenNumber,
    setValue: field.setValue,
    restoreContent: field.setText,
  });
  const isOtherInputInUse = field.text !== textAtScan || voiceInput.state.status !== 'idle';
  if (scanStatus === 'offline' && isOtherInputInUse) {
    setScanStatus('closed');
  }

  const closeScan = () => setScanStatus('closed');

  async function openScan() {
    voiceInput.cancelInput();
    setTextAtScan(field.text);
    setScanStatus((await network.isConnected()) ? 'open' : 'offline');
  }

  function selectNumber(number: string) {
    field.setValue(number);
    closeScan();
  }

  return {
    buttons: (
      <>
        {isScanEnabled && (
          <IconButton
            icon={ScanLine}
            label={t('scan.button')}
            variant="secondary"
            onPress={openScan}
          />
        )}
        <MicButton voiceInput={voiceInput} variant="secondary" />
      </>
    ),
    panels: (
      <>
        {scanStatus === 'open' && <ScanSheet onSelect={selectNumber} onClose={closeScan} />}
        {scanStatus === 'offline' && (
          <RecognitionNotice code="offline" onRetry={openScan} onClose={closeScan} />
        )}
        <VoiceStatus voiceInput={voiceInput} />
      </>
    ),
  };
}
