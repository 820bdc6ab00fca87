import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

/** Replaces `children` with a recovery screen when rendering throws. Retrying mounts them anew. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen cause="render" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
