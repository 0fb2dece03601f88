import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

function ErrorFallback({ onRetry }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <Text variant="titleLarge" role="heading">
        Something went wrong
      </Text>
      <Text>Your certificates are still being checked from the cloud.</Text>
      <Button mode="contained" onPress={onRetry}>
        Try again
      </Button>
    </ScrollView>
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
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 16 },
});
