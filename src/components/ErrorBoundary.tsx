import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Ground } from './Ground';
import { ErrorState } from './States';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Ground>
        <ErrorState message={t('dataIsSafe')} onRetry={() => this.setState({ failed: false })} />
      </Ground>
    );
  }
}
