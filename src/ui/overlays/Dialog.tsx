import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Text } from '../Text';
import { RADII, TRANSITION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  /** Without it the dialog only informs, and has a single Close button. */
  confirmation?: { label: string; onPress: () => void; isDestructive?: boolean };
  onClose: () => void;
}

function DialogPanel({ title, message, confirmation, onClose }: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[styles.panel, { backgroundColor: colors.surface }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </ScrollView>
        <ButtonRow>
          <Button
            variant="muted"
            label={confirmation ? t('common.cancel') : t('common.close')}
            onPress={onClose}
          />
          {confirmation && (
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.label}
              onPress={confirmation.onPress}
            />
          )}
        </ButtonRow>
      </Animated.View>
    </View>
  );
}

/** A modal message, open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: 20,
    borderRadius: RADII.result,
    gap: 20,
  },
  content: { gap: 8 },
});
