import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeviceLocale } from '../../../common/settings/DeviceLocaleContext';
import { useSettings } from '../../../common/settings/SettingsContext';
import { TOOL_APPEARANCES } from '../../../common/tools/toolAppearances';
import { useServices } from '../../../services/ServicesContext';
import { RowGroup } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useOpenCalculation } from '../useOpenCalculation';
import { AnswerCard } from './AnswerCard';
import { createQueryRunner } from './createQueryRunner';
import type { AnswerDescription } from './describeAnswer';
import { describeError } from './describeError';
import { DestinationRow } from './DestinationRow';
import { ExampleList } from './ExampleList';

/** Bounds the rows that a one-letter query renders. */
const MAX_DESTINATION_COUNT = 10;

interface QuickResultsProps {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The answers to `query` and the screens that match it, or else examples. */
export function QuickResults({ query, onQueryChange }: QuickResultsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const settings = useSettings();
  const deviceLocale = useDeviceLocale();
  const openCalculation = useOpenCalculation();
  const runQuery = useMemo(
    () => createQueryRunner(settings, deviceLocale, t),
    [settings, deviceLocale, t],
  );
  const results = runQuery(query, clock.getTimestamp());
  const { primaryAnswers, secondaryAnswers, readingHint, error, destinations } = results;
  useAnnouncement(primaryAnswers[0]?.title ?? destinations[0]?.name);

  function openAnswer({ calculation }: AnswerDescription) {
    Keyboard.dismiss();
    openCalculation(calculation);
  }

  if (primaryAnswers.length === 0 && error === undefined && destinations.length === 0) {
    return <ExampleList onSelect={onQueryChange} />;
  }
  return (
    <>
      {primaryAnswers.map((answer, index) => (
        <AnswerCard
          key={index}
          answer={answer}
          readingHint={readingHint}
          onPress={() => openAnswer(answer)}
        />
      ))}
      {error && (
        <Notice icon={Info} title={describeError(error, t)} message={t(`tools.${error.tool}`)} />
      )}
      {secondaryAnswers.length > 0 && (
        <RowGroup>
          {secondaryAnswers.map((answer, index) => (
            <ListRow
              key={index}
              title={answer.title}
              subtitle={answer.detail ?? t(`tools.${answer.calculation.tool}`)}
              leading={<IconTile {...TOOL_APPEARANCES[answer.calculation.tool]} />}
              onPress={() => openAnswer(answer)}
            />
          ))}
        </RowGroup>
      )}
      {destinations.length > 0 && (
        <RowGroup>
          {destinations.slice(0, MAX_DESTINATION_COUNT).map((destination) => (
            <DestinationRow
              key={`${destination.tool} ${destination.sectionId}`}
              destination={destination}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
