import CloudOff from 'lucide-react-native/icons/cloud-off';
import { getErrorText } from '../api/errors';
import { EmptyState } from './EmptyState';
import { LoadingCards } from './LoadingCards';

/** Stands for useServerData's `data` while it loads, or after loading failed. */
export function LoadingState({ errorTitle, error, reload }) {
  if (!error) {
    return <LoadingCards />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={errorTitle}
      message={getErrorText(error)}
      actionLabel="Try again"
      onAction={reload}
    />
  );
}
