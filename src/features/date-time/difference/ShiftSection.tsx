import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { NumberFieldRow } from '../../../common/number-input/NumberFieldRow';
import { ResultActions } from '../../../common/result-actions/ResultActions';
import {
  MAX_YEAR,
  MIN_YEAR,
  SHIFT_OPERATIONS,
  SHIFT_UNITS,
} from '../../../domain/date-difference/shiftDate';
import { RowGroup } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { FittedText } from '../../../ui/FittedText';
import { ChoiceRow } from '../../../ui/overlays/ChoiceRow';
import { ResultCard } from '../../../ui/result/ResultCard';
import { Text } from '../../../ui/Text';
import { DateChip, PickerRow } from '../fields/PickerRow';
import { BusinessDayOptions } from './BusinessDayOptions';
import { createShiftResult } from './createShiftResult';
import { DifferenceLayout, type DifferenceSectionProps } from './DifferenceLayout';

export function ShiftSection({ tabs, form }: DifferenceSectionProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useDateTimeFormatters();
  const { values, countField, updateValues } = form;
  const { date, operation, unit, weekendDays } = values;
  const count = countField.value === null ? null : Number(countField.value);
  const result =
    count === null
      ? null
      : createShiftResult(
          { mode: 'shift', date, operation, count, unit, weekendDays },
          formatters,
          t,
        );
  const rangeError =
    count !== null && result === null
      ? t('dateDifference.outOfRange', { minYear: MIN_YEAR, maxYear: MAX_YEAR })
      : undefined;

  const resultCard = (
    <ResultCard
      label={result?.formulaText ?? t('common.result')}
      prompt={result ? undefined : t('dateDifference.amountPrompt')}
      footer={<ResultActions result={result} />}
    >
      <View>
        <FittedText variant="title">{result?.copyText ?? ' '}</FittedText>
        <Text color="accent">{result?.weekdayText ?? ' '}</Text>
      </View>
    </ResultCard>
  );

  return (
    <DifferenceLayout
      tabs={tabs}
      form={form}
      resultCard={resultCard}
      resultSummary={{ label: t('common.result'), value: result?.copyText }}
    >
      <RowGroup>
        <PickerRow label={t('dateDifference.startDate')}>
          <DateChip
            label={t('dateDifference.startDate')}
            value={date}
            onChange={(nextDate) => updateValues({ date: nextDate })}
          />
        </PickerRow>
        <PickerRow label={t('dateDifference.operation')}>
          {SHIFT_OPERATIONS.map((option) => (
            <Chip
              key={option}
              text={t(`dateDifference.operations.${option}`)}
              isSelected={option === operation}
              onPress={() => updateValues({ operation: option })}
            />
          ))}
        </PickerRow>
        <NumberFieldRow
          label={t('dateDifference.amount')}
          field={countField}
          errorMessage={rangeError}
        />
        <ChoiceRow
          label={t('dateDifference.unit')}
          options={SHIFT_UNITS.map((value) => ({
            value,
            label: t(`dateDifference.units.${value}`),
          }))}
          value={unit}
          onChange={(nextUnit) => updateValues({ unit: nextUnit })}
        />
      </RowGroup>
      {unit === 'businessDays' && <BusinessDayOptions form={form} />}
    </DifferenceLayout>
  );
}
