import type { Database } from '@nozbe/watermelondb';
import { createContext } from 'react';

import { useRequiredContext } from '../../ui/useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

/** Returns the handle that the named operations in `src/database` take. */
export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
