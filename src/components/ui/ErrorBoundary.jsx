import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { ErrorState } from './ErrorState';

function ErrorFallback({ onRetry }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ErrorState
        message="Your music and your decisions are safe."
        onRetry={onRetry}
        testID="error-boundary"
      />
    </ScrollView>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
