import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook, spacing } from '@/theme';

import { StateView } from './StateView';

/** Replaces a subtree that throws during rendering. The fallback depends on no provider. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;

    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <StateView
        mascot="error"
        title="Something went wrong"
        message="Everything you saved is safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: colors.background },
}));
