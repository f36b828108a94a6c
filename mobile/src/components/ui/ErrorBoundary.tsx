import { Component, type ReactNode } from 'react';

import { formatMessage } from '@/i18n';
import { logError } from '@/lib/logError';

import { Screen } from './Screen';
import { ErrorView } from './StateViews';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render. The store is outside React, so recording continues. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('Rendering failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorView
          title={formatMessage('common.renderError')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
