import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BUTTON_COLORS, type ButtonVariant } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { useFeatureFlags } from '../../feature-flags/FeatureFlagsContext';
import { useKeyHaptic } from '../../settings/useKeyHaptic';
import { useSpeechLanguage } from './useSpeechLanguage';
import type { VoiceInput } from './useVoiceInput';

/** A slide of this many points, in any direction, cancels the recording. */
const CANCEL_DISTANCE = 80;

interface MicButtonProps {
  voiceInput: VoiceInput;
  /** Gives the idle button a filled circle. */
  variant?: ButtonVariant;
}

/** Records while it is held. Under a screen reader, one activation starts and the next one stops. */
export function MicButton({ voiceInput, variant }: MicButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playKeyHaptic = useKeyHaptic();
  const { instruction } = useSpeechLanguage();
  const isEnabled = useFeatureFlags().voice_enabled;
  if (!isEnabled) {
    return null;
  }

  const { state, isDenied, stopRecording, cancelInput } = voiceInput;
  const isRecording = state.status === 'recording';
  const startRecording = () => {
    playKeyHaptic();
    voiceInput.startRecording();
  };
  const toggleRecording = isRecording ? stopRecording : startRecording;
  // Unlike a Pressable, an active gesture keeps the touch when the finger drifts in a scroll view.
  const holdGesture = Gesture.LongPress()
    .withTestId('micHold')
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(CANCEL_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onStart(startRecording)
    .onEnd((_event, isReleased) => (isReleased ? stopRecording() : cancelInput()));

  const buttonColors = isRecording ? BUTTON_COLORS.danger : variant && BUTTON_COLORS[variant];
  return (
    <GestureDetector gesture={holdGesture}>
      {/* The gesture is outside the disabled view, so that a press can still show the reason. */}
      <View collapsable={false}>
        <View
          accessible
          role="button"
          aria-label={t('voice.button')}
          aria-disabled={isDenied}
          accessibilityHint={
            isDenied
              ? t('recognition.failures.microphoneDenied')
              : t('voice.screenReaderHint', { instruction })
          }
          // iOS reports an activation as a tap, and Android as an action.
          onAccessibilityTap={toggleRecording}
          accessibilityActions={[{ name: 'activate', label: t('voice.button') }]}
          onAccessibilityAction={toggleRecording}
          style={[
            styles.button,
            { backgroundColor: colors[buttonColors?.background ?? 'background'] },
            isDenied && styles.disabled,
          ]}
        >
          <Icon source={isDenied ? MicOff : Mic} color={buttonColors?.content} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
