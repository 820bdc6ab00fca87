import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import type { PickerOption } from './OptionRow';

export interface PickerItem<Value extends string> {
  option: PickerOption<Value>;
  isFirst: boolean;
  isLast: boolean;
}

export interface SearchableOption<Value extends string> {
  option: PickerOption<Value>;
  /** Starts with a space, so that every word in it follows one. */
  searchText: string;
}

function toGroup<Value extends string>(
  options: readonly PickerOption<Value>[],
): PickerItem<Value>[] {
  return options.map((option, index) => ({
    option,
    isFirst: index === 0,
    isLast: index === options.length - 1,
  }));
}

export function indexOptions<Value extends string>(
  options: readonly PickerOption<Value>[],
): SearchableOption<Value>[] {
  return options.map((option) => ({
    option,
    searchText: ` ${normalizeSearchText([option.label, option.caption, option.keywords].join(' '))}`,
  }));
}

/** Returns a group of the options in `leadingValues`, in that order, then a group of the rest. */
export function listPickerItems<Value extends string>(
  options: readonly PickerOption<Value>[],
  leadingValues: readonly string[],
): PickerItem<Value>[] {
  const leadingOptions = [...new Set(leadingValues)].flatMap((value) =>
    options.filter((option) => option.value === value),
  );
  return [
    ...toGroup(leadingOptions),
    ...toGroup(options.filter((option) => !leadingOptions.includes(option))),
  ];
}

/** Returns the options that contain every word of `query`, with word-start matches first. */
export function searchPickerItems<Value extends string>(
  index: SearchableOption<Value>[],
  query: string,
): PickerItem<Value>[] {
  const terms = normalizeSearchText(query).split(' ');
  const matches = index.filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term)),
  );
  const isWordStartMatch = ({ searchText }: SearchableOption<Value>) =>
    searchText.includes(` ${terms[0]}`);
  const rankedMatches = [
    ...matches.filter(isWordStartMatch),
    ...matches.filter((match) => !isWordStartMatch(match)),
  ];
  return toGroup(rankedMatches.map(({ option }) => option));
}
