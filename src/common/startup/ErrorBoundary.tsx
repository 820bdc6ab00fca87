import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';

function RenderFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('errors.unexpected')}
        message={t('errors.nothingErased')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces `children` with a recovery screen when rendering throws. Retrying mounts them anew. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <RenderFailureScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
