import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { Touchable } from '../../../ui/Touchable';
import { useAnnouncement } from '../../../ui/useAnnouncement';

/** On the Calculator tab the row has only the height of the header. */
const MAX_FONT_SCALE = 1.3;

interface TranscriptRowProps {
  transcript: string;
  onUndo: () => void;
}

export function TranscriptRow({ transcript, onUndo }: TranscriptRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t('voice.heard', { transcript });
  useAnnouncement(message);
  return (
    <View style={[styles.row, { backgroundColor: colors.primaryMuted }]}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      <Touchable label={t('common.undo')} onPress={onUndo} style={styles.undo}>
        <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.undo')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: 16, borderRadius: RADII.button, flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingVertical: 4 },
  undo: {
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_GAP,
    justifyContent: 'center',
  },
});
