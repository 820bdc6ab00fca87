import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdLayoutLock } from '../../common/ads/useAdLayoutLock';
import { MicButton } from '../../common/recognition/voice/MicButton';
import { VoiceStatus } from '../../common/recognition/voice/VoiceStatus';
import type { ToolParams } from '../../common/routes/routes';
import { BackButton } from '../../ui/screen/BackButton';
import { Screen } from '../../ui/screen/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { CalculatorDisplay } from './CalculatorDisplay';
import { CalculatorHistoryButton } from './CalculatorHistoryButton';
import { CalculatorKeypad } from './CalculatorKeypad';
import { useCalculator } from './useCalculator';
import { useCalculatorVoiceInput } from './useCalculatorVoiceInput';

const MODES = ['basic', 'scientific'] as const;

interface CalculatorScreenProps {
  /** "Calculator" is the tab. "calc" is the pushed screen that Send to opens. */
  route: { name: 'Calculator' | 'calc'; params?: ToolParams<'calc'> };
}

export function CalculatorScreen({ route: { name, params } }: CalculatorScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const calculator = useCalculator(params?.receivedValue);
  const voiceInput = useCalculatorVoiceInput(calculator);
  const voiceStatus = voiceInput.state.status;
  const isPushed = name === 'calc';
  useAdLayoutLock(calculator.state.expression !== '');

  // The tab stays mounted, so a history entry arrives as a change of `params`.
  const restoreInputs = useEffectEvent(calculator.restoreInputs);
  useEffect(() => {
    if (params?.inputs !== undefined) {
      restoreInputs(params.inputs);
    }
  }, [params]);

  return (
    <Screen>
      <View style={styles.header}>
        {isPushed && <BackButton />}
        {voiceStatus === 'applied' ? (
          <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.transcript}>
            <VoiceStatus voiceInput={voiceInput} />
          </ScrollView>
        ) : (
          <View style={styles.modes}>
            <SegmentedControl
              options={MODES.map((value) => ({ value, label: t(`calculator.modes.${value}`) }))}
              value={calculator.mode}
              onChange={calculator.setMode}
            />
          </View>
        )}
        <View style={styles.actions}>
          <MicButton voiceInput={voiceInput} />
          <CalculatorHistoryButton onSelect={calculator.restoreInputs} />
        </View>
      </View>
      <View style={styles.displayArea}>
        {voiceStatus === 'idle' || voiceStatus === 'applied' ? (
          <CalculatorDisplay calculator={calculator} />
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.voiceCard}>
            <VoiceStatus voiceInput={voiceInput} />
          </ScrollView>
        )}
      </View>
      <CalculatorKeypad
        mode={calculator.mode}
        onKeyPress={calculator.pressKey}
        onAngleModeToggle={calculator.toggleAngleMode}
      />
      {isPushed && <View style={{ height: insets.bottom }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  modes: { flexShrink: 1, minWidth: 176, paddingStart: 8 },
  // A fixed height, so that a long transcript scrolls and no key moves.
  transcript: { flex: 1, height: MIN_TOUCH_SIZE, marginStart: 8, borderRadius: RADII.button },
  actions: { marginStart: 'auto', flexDirection: 'row' },
  // The basis is the minimum height; the keypad shrinks to leave it.
  displayArea: { flexGrow: 1, flexBasis: '26%', minHeight: 146 },
  voiceCard: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    justifyContent: 'center',
  },
});
