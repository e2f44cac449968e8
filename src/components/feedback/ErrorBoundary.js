import {Component} from 'react';
import {ScreenFrame} from '../layout/Screen';
import {ErrorState} from './states';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error, 'render');
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <ErrorState
          title="Something went wrong"
          message="Pourbook ran into a problem showing this screen. Everything you saved is safe."
          onRetry={() => this.setState({hasError: false})}
        />
      </ScreenFrame>
    );
  }
}
