import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  PERCENTAGE_FIELD_IDS,
  type PercentageFieldId,
} from '../../domain/percentage/PercentageQuestion';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/fields/FieldMessage';
import { parseQuestionLines, type QuestionLine } from './parseQuestionLines';
import { QuestionBlank } from './QuestionBlank';
import { QuestionWords } from './QuestionWords';
import type { PercentageForm } from './usePercentageForm';

/** At normal text size. With a longer value, each input takes a line of its own. */
const MAX_INLINE_VALUE_LENGTH = 12;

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
  const { fontScale } = useWindowDimensions();
  const { mode, operation, currency, fields } = form;
  const fieldIds: readonly PercentageFieldId[] = PERCENTAGE_FIELD_IDS[mode];
  const suffixes: Partial<Record<PercentageFieldId, string>> = { percent: '%', price: currency };
  const template = t(`percentage.questions.${mode === 'addSubtract' ? operation : mode}`, {
    skipInterpolation: true,
  });
  const lines = parseQuestionLines(template, fieldIds);
  const inputLines = lines.filter((line) => line.fieldId !== undefined);
  const hasLongValue = fieldIds.some(
    (id) => fields[id].text.length * fontScale > MAX_INLINE_VALUE_LENGTH,
  );

  function renderLine({ leadingText, fieldId, trailingText }: QuestionLine) {
    if (fieldId === undefined) {
      return <QuestionWords key={leadingText} text={leadingText} />;
    }
    const field = fields[fieldId];
    const errorMessage = fieldError?.fieldId === fieldId ? fieldError.message : field.errorMessage;
    return (
      <View key={fieldId} style={styles.line}>
        <View style={styles.segments}>
          <QuestionWords
            text={leadingText}
            columnTexts={inputLines.map((line) => line.leadingText)}
          />
          <QuestionBlank
            label={t(`percentage.terms.${fieldId}`)}
            field={field}
            suffix={suffixes[fieldId]}
            errorMessage={errorMessage}
            isWide={hasLongValue}
          />
          <QuestionWords
            text={trailingText}
            columnTexts={inputLines.map((line) => line.trailingText)}
          />
        </View>
        <FieldMessage errorMessage={errorMessage} hint={field.hint} />
      </View>
    );
  }

  return <Card style={styles.card}>{lines.map(renderLine)}</Card>;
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
});
