import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Remounts the app on request. The Editor stores its draft when it unmounts, and the Widget list offers it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <View style={styles.content}>
          <EmptyState
            icon="lifebuoy"
            title="Something went wrong"
            message="Your widgets and designs are safe, and so is anything you were editing."
          >
            <Button label="Back to your widgets" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
});
