import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  PERCENTAGE_FIELD_IDS,
  type PercentageFieldId,
} from '../../domain/percentage/PercentageQuestion';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/fields/FieldMessage';
import { Text } from '../../ui/Text';
import { QuestionBlank } from './QuestionBlank';
import type { PercentageForm } from './usePercentageForm';

const PLACEHOLDER = /({{\w+}})/;

interface QuestionCardProps {
  form: PercentageForm;
  /** An error that the calculation found in a field with a valid number. */
  fieldError?: { fieldId: PercentageFieldId; message: string };
}

/**
 * The mode's question, with an input in place of each placeholder. The translation decides the
 * order of the words and inputs, and where each line ends.
 */
export function QuestionCard({ form, fieldError }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { mode, operation, currency, fields } = form;
  const fieldIds: readonly PercentageFieldId[] = PERCENTAGE_FIELD_IDS[mode];
  const suffixes: Partial<Record<PercentageFieldId, string>> = { percent: '%', price: currency };
  const template = t(`percentage.questions.${mode === 'addSubtract' ? operation : mode}`, {
    skipInterpolation: true,
  });

  const getErrorMessage = (fieldId: PercentageFieldId) =>
    fieldError?.fieldId === fieldId ? fieldError.message : fields[fieldId].errorMessage;

  function renderSegment(segment: string, index: number) {
    const fieldId = fieldIds.find((id) => segment === `{{${id}}}`);
    if (fieldId === undefined) {
      return (
        segment.trim() !== '' && (
          <Text
            key={index}
            variant="heading"
            style={[styles.words, index === 0 && styles.leadingWords]}
          >
            {segment.trim()}
          </Text>
        )
      );
    }
    return (
      <QuestionBlank
        key={fieldId}
        label={t(`percentage.terms.${fieldId}`)}
        field={fields[fieldId]}
        suffix={suffixes[fieldId]}
        errorMessage={getErrorMessage(fieldId)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      {template.split('\n').map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          <View style={styles.segments}>{line.split(PLACEHOLDER).map(renderSegment)}</View>
          {fieldIds
            .filter((fieldId) => line.includes(`{{${fieldId}}}`))
            .map((fieldId) => (
              <FieldMessage
                key={fieldId}
                errorMessage={getErrorMessage(fieldId)}
                hint={fields[fieldId].hint}
              />
            ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { gap: 4 },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  words: { maxWidth: '100%', fontWeight: '500' },
  // Aligns the inputs of lines that start with a short word.
  leadingWords: { minWidth: 74 },
});
