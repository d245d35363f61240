import { Component, type ReactNode } from 'react';

import { AppFailure } from './AppFailure';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <AppFailure code="unexpected" onRetry={() => this.setState({ hasError: false })} />;
  }
}
