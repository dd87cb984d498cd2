import { Component, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

interface ErrorBoundaryProps {
  /** Navigates away, in case the retry also fails to render. */
  exitAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { exitAction, children } = this.props;
    if (!this.state.hasError) return children;

    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          tone="amber"
          title="Something went wrong"
          hint="This screen couldn't be shown. Your sessions and results are still saved."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          {exitAction && <Button {...exitAction} variant="secondary" />}
        </EmptyState>
      </Screen>
    );
  }
}
