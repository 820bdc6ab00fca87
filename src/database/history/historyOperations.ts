import { Q, type Database } from '@nozbe/watermelondb';

import type { HistoryEntry, ToolId } from '../../domain/history/HistoryEntry';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { writeAtomically, type WriteBatch } from '../writeAtomically';
import { HISTORY_TABLE, HistoryEntryModel } from './HistoryEntryModel';

/** On Android, WatermelonDB takes time quadratic in the number of records that it has loaded. */
const DELETE_BATCH_SIZE = 1000;

export interface HistoryFilter {
  limit?: number;
  tool?: ToolId;
  /** An entry matches when it contains every word of `text`, or when its tool is in `tools`. */
  search?: { text: string; tools: ToolId[] };
}

function queryHistory(database: Database, ...clauses: Q.Clause[]) {
  return database.get<HistoryEntryModel>(HISTORY_TABLE).query(...clauses);
}

function toHistoryEntry({
  id,
  tool,
  inputsJson,
  result,
  createdAt,
  searchText,
}: HistoryEntryModel): HistoryEntry {
  return { id, tool, inputs: JSON.parse(inputsJson), result, createdAt, searchText };
}

/** Returns the entries that match `filter`, newest first. */
export async function listHistoryEntries(
  database: Database,
  { limit, tool, search }: HistoryFilter = {},
): Promise<HistoryEntry[]> {
  const clauses: Q.Clause[] = [Q.sortBy('created_at', Q.desc)];
  if (limit !== undefined) {
    clauses.push(Q.take(limit));
  }
  if (tool !== undefined) {
    clauses.push(Q.where('tool', tool));
  }
  if (search !== undefined) {
    const terms = normalizeSearchText(search.text).split(' ');
    const containsEveryTerm = Q.and(
      ...terms.map((term) => Q.where('search_text', Q.includes(term))),
    );
    clauses.push(Q.or(containsEveryTerm, Q.where('tool', Q.oneOf(search.tools))));
  }
  const records = await queryHistory(database, ...clauses).fetch();
  return records.map(toHistoryEntry);
}

type NewHistoryEntry = Omit<HistoryEntry, 'id'> & { id?: string };

export function createHistoryRecord(
  batch: WriteBatch,
  { inputs, ...fields }: NewHistoryEntry,
): void {
  batch.create(HistoryEntryModel, { ...fields, inputsJson: JSON.stringify(inputs) });
}

/** Adds `entry`. A repeat of the newest entry, as from a double tap, replaces that entry. */
export function addHistoryEntry(
  database: Database,
  entry: Omit<HistoryEntry, 'id'>,
): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const [newest] = await queryHistory(
      database,
      Q.sortBy('created_at', Q.desc),
      Q.take(1),
    ).fetch();
    if (newest?.tool === entry.tool && newest.inputsJson === JSON.stringify(entry.inputs)) {
      batch.destroy(newest);
    }
    // Entries saved within one millisecond, or after a small clock correction, keep their order.
    const isOutOfOrder =
      newest !== undefined &&
      newest.createdAt >= entry.createdAt &&
      newest.createdAt - entry.createdAt < 1000;
    createHistoryRecord(batch, {
      ...entry,
      createdAt: isOutOfOrder ? newest.createdAt + 1 : entry.createdAt,
    });
  });
}

/** Reverses `deleteHistoryEntry`. */
export function restoreHistoryEntry(database: Database, entry: HistoryEntry): Promise<void> {
  return writeAtomically(database, (batch) => createHistoryRecord(batch, entry));
}

function deleteMatchingEntries(database: Database, ...clauses: Q.Clause[]): Promise<void> {
  return writeAtomically(database, async (batch) => {
    const records = await queryHistory(database, ...clauses).fetch();
    records.forEach(batch.destroy);
  });
}

export function deleteHistoryEntry(database: Database, id: string): Promise<void> {
  return deleteMatchingEntries(database, Q.where('id', id));
}

export async function clearHistory(database: Database): Promise<void> {
  const entryCount = await queryHistory(database).fetchCount();
  for (let deletedCount = 0; deletedCount < entryCount; deletedCount += DELETE_BATCH_SIZE) {
    await deleteMatchingEntries(database, Q.sortBy('created_at'), Q.take(DELETE_BATCH_SIZE));
  }
}
