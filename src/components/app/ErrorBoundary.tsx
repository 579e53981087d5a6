import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed tree with a retry, which mounts the app again from its stored data. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View className="flex-1 bg-background px-5">
        <ErrorState
          title="Something went wrong"
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </View>
    );
  }
}
