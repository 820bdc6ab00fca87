import type { PropsWithChildren, ReactElement } from 'react';

export function OnlineProviders({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
