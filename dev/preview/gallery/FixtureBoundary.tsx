import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface FixtureBoundaryProps extends PropsWithChildren {
  onError(error: Error): void;
}

/** Shows a fixture's render error in place of the fixture. */
export class FixtureBoundary extends Component<FixtureBoundaryProps, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? <pre className="fixture-error">{error.stack}</pre> : this.props.children;
  }
}
