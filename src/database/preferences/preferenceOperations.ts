import { Q, type Database } from '@nozbe/watermelondb';

import { writeAtomically } from '../writeAtomically';
import { PreferenceModel } from './PreferenceModel';

export async function readPreferences(database: Database): Promise<Map<string, unknown>> {
  const records = await database.get<PreferenceModel>(PreferenceModel.table).query().fetch();
  return new Map(records.map(({ id, json }) => [id, JSON.parse(json)]));
}

export function writePreference(database: Database, key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  return writeAtomically(database, async (batch) => {
    const [record] = await database
      .get<PreferenceModel>(PreferenceModel.table)
      .query(Q.where('id', key))
      .fetch();
    if (record === undefined) {
      batch.create(PreferenceModel, { id: key, json });
    } else {
      batch.update(record, { json });
    }
  });
}
