import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState, Screen } from '../components';

function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="This screen could not open"
        message="Your library is safe and the rest of the app still works."
        actionLabel="Try again"
        onAction={() => resetErrorBoundary()}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`, which confines a render error to its screen. */
export function ScreenErrorBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>
  );
}
