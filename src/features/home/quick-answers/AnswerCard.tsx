import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../../common/result-actions/useCopyText';
import { Badge } from '../../../ui/Badge';
import { FittedText } from '../../../ui/FittedText';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { ResultCard } from '../../../ui/result/ResultCard';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { ResultThemeProvider } from '../../../ui/theme/ThemeContext';
import { Touchable } from '../../../ui/Touchable';
import type { AnswerDescription } from './describeAnswer';

interface AnswerCardProps {
  answer: AnswerDescription;
  readingHint: string | undefined;
  onPress: () => void;
}

export function AnswerCard({ answer, readingHint, onPress }: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { title, subtitle, detail, calculation } = answer;
  const toolName = t(`tools.${calculation.tool}`);
  return (
    <View>
      <Touchable
        label={[title, subtitle, detail, readingHint].filter(Boolean).join(', ')}
        accessibilityHint={toolName}
        onPress={onPress}
      >
        <ResultCard
          label={subtitle}
          accessory={readingHint !== undefined && <Badge text={readingHint} />}
        >
          <View style={styles.result}>
            {calculation.tool === 'words' ? (
              <Text variant="words">{title}</Text>
            ) : (
              <FittedText>{title}</FittedText>
            )}
            {detail !== undefined && <Text color="textMuted">{detail}</Text>}
          </View>
          <View style={styles.toolLine}>
            <Text variant="label" color="primary" style={styles.toolName}>
              {toolName}
            </Text>
            <Icon source={ChevronRight} color="primary" size={16} isDirectional />
          </View>
        </ResultCard>
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <ResultThemeProvider>
        <IconButton
          icon={Copy}
          color="textMuted"
          label={t('common.copy')}
          accessibilityHint={title}
          onPress={() => copyText(answer.copyText)}
          style={styles.copyButton}
        />
      </ResultThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: 2 },
  toolLine: { paddingEnd: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  toolName: { flexShrink: 1 },
  copyButton: { position: 'absolute', end: 8, bottom: 6 },
});
