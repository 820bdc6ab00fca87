import type { PropsWithChildren, ReactElement } from 'react';

export function RemindersProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
