import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from './components/ui/ErrorState.js';
import { SCREEN_PADDING } from './theme.js';

function ErrorFallback({ onRetry }) {
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          icon="alert-outline"
          title="Something went wrong"
          message="Certleaf couldn’t show this screen. Your certificates are still being checked from the cloud."
          onRetry={onRetry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Passes a render error to onError and offers a retry. React requires a class for this. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return (
        <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...SCREEN_PADDING, flexGrow: 1 },
});
