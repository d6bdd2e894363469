import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { Screen } from '../Screen';
import { SyncedEmptyState } from './SyncedEmptyState';

/** Stands in for the detail screen of a record that is not in the library. */
export function RemovedItemScreen({ title }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <SyncedEmptyState
        icon={FileX}
        title="Item removed"
        message="It is no longer in your organization’s library."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
