import { Component } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** Keeps a rendering error from closing the app, which would also cut the audio of a live game. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="That screen stopped working"
          message="Your teams and any game in progress are safe."
        />
        <ScreenFooter>
          <Button label="Back to Fanfare" onPress={() => this.setState({ hasError: false })} />
        </ScreenFooter>
      </Screen>
    );
  }
}
