import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordingSession } from '../../../services/Microphone';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { LevelMeter } from './LevelMeter';
import { MAX_RECORDING_MS } from './recordSpeech';
import { useSpeechLanguage } from './useSpeechLanguage';

const SECOND_MS = 1000;

interface RecordingCardProps {
  session: RecordingSession;
  onCancel: () => void;
}

function Countdown() {
  const [remainingSeconds, setRemainingSeconds] = useState(MAX_RECORDING_MS / SECOND_MS);
  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)),
      SECOND_MS,
    );
    return () => clearInterval(interval);
  }, []);
  return (
    <Text role="timer" variant="bodyStrong" color="textMuted" isTabular>
      {`0:${String(remainingSeconds).padStart(2, '0')}`}
    </Text>
  );
}

/** It announces nothing, because the microphone would record the screen reader. */
export function RecordingCard({ session, onCancel }: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { instruction } = useSpeechLanguage();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.recordingDot, { backgroundColor: colors.danger }]} />
        <Text variant="bodyStrong" style={styles.fill}>
          {instruction}
        </Text>
        <Countdown />
      </View>
      <LevelMeter session={session} />
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {t('voice.slideToCancel')}
        </Text>
        <Chip size="small" text={t('common.cancel')} onPress={onCancel} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  recordingDot: { width: 10, height: 10, borderRadius: 5 },
});
