import { Component } from 'react';
import { noteFailure } from '../services/errorLog';
import FailureScreen from './FailureScreen';

export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    noteFailure(error, 'crashed');
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const retry = () => this.setState({ hasCrashed: false });
    return <FailureScreen code="crashed" onRetry={retry} onBack={this.props.onBack} />;
  }
}
