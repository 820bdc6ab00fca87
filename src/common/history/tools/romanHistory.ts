import { type } from 'arktype';

import { defineToolHistory } from '../ToolHistory';

export const romanHistory = defineToolHistory({
  /** `source` is an ungrouped integer or an upper-case numeral. */
  inputsSchema: type({ source: 'string' }),
  createSummary: ({ source }, result) => ({ title: result, subtitle: source }),
});
