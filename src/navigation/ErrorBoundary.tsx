import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {logError} from '../utils/logError';

interface ErrorBoundaryProps extends PropsWithChildren {
  renderFallback(reset: () => void): ReactNode;
}

/** Replaces the screens after a render error. The store and the write queue keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasFailed: boolean}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  override componentDidCatch(error: Error): void {
    logError('Rendering failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({hasFailed: false}));
  }
}
