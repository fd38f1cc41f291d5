import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../Buttons';
import { EmptyState } from '../EmptyState';

interface State {
  hasCrashed: boolean;
}

/** The error is neither logged nor shown, because its message could contain a file name. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        title="Something went wrong"
        message="This screen stopped working. Your vaults and files are not affected."
      >
        <Button
          label="Back to vaults"
          variant="primary"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </EmptyState>
    );
  }
}
