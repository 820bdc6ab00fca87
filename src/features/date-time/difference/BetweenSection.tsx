import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateTimeFormatters } from '../../../common/formatting/useDateTimeFormatters';
import { ResultActions } from '../../../common/result-actions/ResultActions';
import { SendToButton } from '../../../common/result-actions/SendToButton';
import type { WallTime } from '../../../domain/zones/WallTime';
import { Badge } from '../../../ui/Badge';
import { RowGroup } from '../../../ui/Card';
import { ExpandableSection } from '../../../ui/ExpandableSection';
import { FittedText } from '../../../ui/FittedText';
import { ResultCard } from '../../../ui/result/ResultCard';
import { SectionHeader } from '../../../ui/SectionHeader';
import { StepList } from '../../../ui/StepList';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { ClockChangeNotice } from '../fields/ClockChangeNotice';
import { LocationRow } from '../fields/LocationRow';
import { PickerRow, WallTimeChips } from '../fields/PickerRow';
import { BusinessDayOptions } from './BusinessDayOptions';
import { createBetweenResult } from './createBetweenResult';
import { DifferenceLayout, type DifferenceSectionProps } from './DifferenceLayout';

function Figure({ label, value = ' ' }: { label: string; value: string | undefined }) {
  return (
    <View accessible aria-label={label} aria-valuetext={value} style={styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="header">{value}</Text>
    </View>
  );
}

export function BetweenSection({ tabs, form }: DifferenceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { location, start, end, weekendDays, includesEndDate } = form.values;
  const result = createBetweenResult(
    { mode: 'between', location, start, end, weekendDays, includesEndDate },
    useDateTimeFormatters(),
    t,
  );
  const resultLabel = t('dateTime.sections.difference');
  const setStart = (wallTime: WallTime) => form.updateValues({ start: wallTime });
  const setEnd = (wallTime: WallTime) => form.updateValues({ end: wallTime });

  const resultCard = (
    <ResultCard
      label={resultLabel}
      accessory={result?.isReversed && <Badge text={t('dateDifference.reversed')} />}
      prompt={result ? undefined : t('dateDifference.checkTime')}
      footer={<ResultActions result={result} />}
    >
      <View>
        <FittedText>{result?.copyText ?? ' '}</FittedText>
        {result?.spanText !== undefined && <Text color="accent">{result.spanText}</Text>}
      </View>
      <View style={styles.figures}>
        <Figure label={t('dateDifference.elapsed')} value={result?.elapsedText} />
        {/* Send to is beside the count that it sends, which is not the card's main figure. */}
        <View style={styles.businessDays}>
          <Figure label={t('dateDifference.units.businessDays')} value={result?.businessDaysText} />
          <SendToButton result={result} />
        </View>
      </View>
    </ResultCard>
  );

  return (
    <DifferenceLayout
      tabs={tabs}
      form={form}
      resultCard={resultCard}
      resultSummary={{ label: resultLabel, value: result?.copyText }}
    >
      <ClockChangeNotice wallTime={start} zone={location.zone} onChange={setStart} />
      <ClockChangeNotice wallTime={end} zone={location.zone} onChange={setEnd} />
      <RowGroup>
        <PickerRow label={t('dateDifference.start')}>
          <WallTimeChips
            dateLabel={t('dateDifference.startDate')}
            timeLabel={t('dateDifference.startTime')}
            wallTime={start}
            onChange={setStart}
          />
        </PickerRow>
        <PickerRow label={t('dateDifference.end')}>
          <WallTimeChips
            dateLabel={t('dateDifference.endDate')}
            timeLabel={t('dateDifference.endTime')}
            wallTime={end}
            onChange={setEnd}
          />
        </PickerRow>
        <LocationRow
          location={location}
          onChange={(nextLocation) => form.updateChoices({ location: nextLocation })}
        />
      </RowGroup>
      <SectionHeader title={t('dateDifference.units.businessDays')} />
      <BusinessDayOptions form={form}>
        <SwitchRow
          label={t('dateDifference.includeEnd')}
          isOn={includesEndDate}
          onChange={(isOn) => form.updateChoices({ includesEndDate: isOn })}
        />
      </BusinessDayOptions>
      {result && (
        <ExpandableSection title={t('common.steps')}>
          <StepList steps={result.steps} />
        </ExpandableSection>
      )}
    </DifferenceLayout>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 8,
  },
  figure: { flexShrink: 1 },
  businessDays: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
