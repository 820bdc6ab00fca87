import type { ParseKeys, TFunction } from 'i18next';

import { CALCULATOR_IDS } from '../../../domain/engineering/EngineeringProblem';
import { TOOL_IDS, type ToolId } from '../../../domain/history/HistoryEntry';
import { UNIT_CATEGORIES } from '../../../domain/units/units';
import { translateWithEnglish } from './translateWithEnglish';

const FINANCE_SECTION_IDS = ['zakat', 'tax', 'loan'] as const;
const DATE_SECTION_IDS = ['zones', 'difference', 'schedule'] as const;

/** "percentOf" is absent because the tool itself opens with it. */
const PERCENT_MODES = ['whatPercent', 'change', 'discount', 'addSubtract'] as const;

// prettier-ignore
const UNIT_CATEGORIES_WITH_KEYWORDS = [
  'length', 'weight', 'area', 'volume', 'speed', 'data', 'dataRate', 'fuelEconomy',
] as const;

/** A screen that the search can open. */
export interface Destination {
  tool: ToolId | 'invoices';
  sectionId?: string;
  name: string;
  /** The name and keywords, in the interface language and in English. */
  searchText: string;
}

export function listDestinations(t: TFunction): Destination[] {
  const createDestination = (
    [tool, sectionId]: [Destination['tool'], string?],
    nameKey: ParseKeys,
    keywordsKey?: ParseKeys,
  ): Destination => ({
    tool,
    sectionId,
    name: t(nameKey),
    searchText: [nameKey, keywordsKey].map((key) => key && translateWithEnglish(key, t)).join(),
  });

  return [
    ...TOOL_IDS.map((id) =>
      createDestination([id], `tools.${id}`, `quickAnswers.keywords.tools.${id}`),
    ),
    createDestination(['invoices'], 'tabs.invoices', 'quickAnswers.keywords.invoices'),
    ...FINANCE_SECTION_IDS.map((id) =>
      createDestination(
        ['finance', id],
        `finance.sections.${id}`,
        `quickAnswers.keywords.finance.${id}`,
      ),
    ),
    ...DATE_SECTION_IDS.map((id) =>
      createDestination(
        ['date', id],
        `dateTime.sections.${id}`,
        `quickAnswers.keywords.date.${id}`,
      ),
    ),
    ...PERCENT_MODES.map((id) =>
      createDestination(
        ['percent', id],
        `percentage.modes.${id}`,
        `quickAnswers.keywords.percent.${id}`,
      ),
    ),
    ...UNIT_CATEGORIES.map((id) => {
      const keywordsId = UNIT_CATEGORIES_WITH_KEYWORDS.find((category) => category === id);
      return createDestination(
        ['unit', id],
        `units.categories.${id}`,
        keywordsId && `quickAnswers.keywords.unit.${keywordsId}`,
      );
    }),
    ...CALCULATOR_IDS.map((id) =>
      createDestination(
        ['eng', id],
        `engineering.calculators.${id}`,
        `quickAnswers.keywords.eng.${id}`,
      ),
    ),
  ];
}
