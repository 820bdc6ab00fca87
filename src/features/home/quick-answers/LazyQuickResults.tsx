import type { ComponentProps, ReactElement } from 'react';

import type * as QuickResultsModule from './QuickResults';

/** Evaluates the answer engines and their tables on the first keystroke instead of at launch. */
export function LazyQuickResults(
  props: ComponentProps<typeof QuickResultsModule.QuickResults>,
): ReactElement {
  const { QuickResults }: typeof QuickResultsModule = require('./QuickResults');
  return <QuickResults {...props} />;
}
