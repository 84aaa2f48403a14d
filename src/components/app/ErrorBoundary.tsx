import { Component, type ReactNode } from 'react';
import { FailureView } from './FailureView';

interface State {
  hasError: boolean;
}

/** Keeps the store, and any unsaved change in it, alive after a render error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FailureView failure="renderError" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
