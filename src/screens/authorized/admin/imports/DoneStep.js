import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button, EmptyState, Screen } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { formatCount } from '../../../../utils/text';
import { IMPORT_KINDS } from './importKinds';

export function DoneStep({ kind, flow: { result } }) {
  const navigation = useNavigation();
  const { title, noun } = IMPORT_KINDS[kind];
  const needsPublishing = kind === 'medications';
  const heading = `${formatCount(result.createdCount + result.updatedCount, noun)} imported`;
  useAnnouncement(heading);

  return (
    <Screen
      title={title}
      footer={
        needsPublishing ? (
          <>
            <Button
              label="Review and publish"
              onPress={() =>
                navigation.replace('BulkActions', {
                  type: 'medication',
                  mode: 'medical',
                  selectedIds: result.changedItemIds,
                })
              }
            />
            <Button variant="text" label="Later" onPress={navigation.goBack} />
          </>
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={heading}
        message={
          needsPublishing
            ? 'Crews see none of this until you review the doses and publish.'
            : 'Crews get them at their next sync. Open a hospital to add its door codes.'
        }
      />
    </Screen>
  );
}
