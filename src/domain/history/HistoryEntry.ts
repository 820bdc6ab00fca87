/** In the order of the tiles on the Tools tab. The IDs are stored, so they must not change. */
export const TOOL_IDS = [
  'words',
  'calc',
  'price',
  'finance',
  'unit',
  'eng',
  'percent',
  'fraction',
  'date',
  'roman',
] as const;

export type ToolId = (typeof TOOL_IDS)[number];

export interface HistoryEntry {
  id: string;
  tool: ToolId;
  /** JSON data, in the shape of the tool's input schema. */
  inputs: unknown;
  /** Locale-neutral: a decimal string wherever the result is a number. */
  result: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  /** The row's text when it was saved, folded by `normalizeSearchText`. */
  searchText: string;
}
