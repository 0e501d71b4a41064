import { AppButton, createThemedStyles, EmptyState } from '@callboard/ui';
import { Component } from 'react';
import { ScrollView } from 'react-native';

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));

function CrashMessage({ onRetry, onLeave }) {
  const styles = useStyles();
  return (
    <ScrollView role="alert" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is safe, and unsent changes will still sync."
      >
        <AppButton label="Try again" onPress={onRetry} />
        {onLeave && <AppButton label="Go back" variant="secondary" onPress={onLeave} />}
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces `children` that threw while rendering. Inside AgencyProvider, the queue keeps sending. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.hasCrashed) return children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} onLeave={onLeave} />;
  }
}
