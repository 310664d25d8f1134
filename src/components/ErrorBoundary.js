import { Component } from 'react';
import CrashView from './CrashView';

/** After a rendering error, remounts its children. Unsent work lives in the services, so it survives. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) return <CrashView onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
