import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: Error): void;
}

/** Replaces the app with a restart button after an error in rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={<Button label="Restart Trellis" icon="refresh" onPress={() => reloadAppAsync()} />}
      >
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="Something went wrong"
          message="The app ran into a problem and needs to restart. Your network is not affected."
        />
      </Screen>
    );
  }
}
