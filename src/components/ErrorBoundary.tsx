import { Component, type ReactNode } from 'react';

import { ErrorView, ScreenLayout } from './ui';

/** Replaces a screen that failed to render. The store is above it, so syncing continues. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout title="Netloft">
        <ErrorView
          title="Something went wrong"
          message="This screen could not be shown. The work you have saved is safe on this phone."
          actions={[{ label: 'Back to start', onPress: () => this.setState({ hasError: false }) }]}
        />
      </ScreenLayout>
    );
  }
}
