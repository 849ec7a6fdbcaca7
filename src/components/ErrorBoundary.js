import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a tree that threw while rendering, which would otherwise close a release build. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="Something went wrong"
          message="Anything you've already saved is safe."
        >
          <Button label="Start again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
