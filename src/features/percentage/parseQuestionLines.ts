import type { PercentageFieldId } from '../../domain/percentage/PercentageQuestion';

export interface QuestionLine {
  leadingText: string;
  /** Undefined for a line of words only. */
  fieldId?: PercentageFieldId;
  trailingText: string;
}

/** Splits each line of `template` around its placeholder. A line has at most one. */
export function parseQuestionLines(
  template: string,
  fieldIds: readonly PercentageFieldId[],
): QuestionLine[] {
  return template.split('\n').map((line) => {
    const [leadingText = '', placeholderName, trailingText = ''] = line.split(/\s*{{(\w+)}}\s*/);
    return { leadingText, fieldId: fieldIds.find((id) => id === placeholderName), trailingText };
  });
}
