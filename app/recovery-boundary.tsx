import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { space } from '@/constants/theme';
import { reportCrash } from '@/lib/crash/reports';

interface BoundaryState {
  hasFailed: boolean;
}

/** Turns a render error into a way back, in place of a blank screen. */
export class RecoveryBoundary extends Component<
  { children: ReactNode; onRestart?: () => void },
  BoundaryState
> {
  state: BoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error, 'render');
  }

  private readonly restart = (): void => {
    this.props.onRestart?.();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View role="main" style={styles.page}>
        <AppText variant="title" role="heading" aria-level={1}>
          Something went wrong
        </AppText>
        <AppText>
          Everything you saved is safe. A shot that you had not saved will need entering again.
        </AppText>
        <Row>
          <Button label="Back to Home" onPress={this.restart} />
        </Row>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
});
