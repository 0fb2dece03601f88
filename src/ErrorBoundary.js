import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from './components/ErrorState.js';
import { Screen } from './components/Screen.js';

function ErrorFallback({ onRetry }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <Screen>
        <ErrorState
          icon="alert-outline"
          title="Something went wrong"
          message="Certleaf couldn’t show this screen. Your certificates are still being checked from the cloud."
          onRetry={onRetry}
        />
      </Screen>
    </View>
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
