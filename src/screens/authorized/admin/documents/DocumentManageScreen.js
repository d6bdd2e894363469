import Eye from 'lucide-react-native/icons/eye';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { updateDocument } from '../../../../api/documents';
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  ListRow,
  MODE_OPTIONS,
  RowGroup,
  Screen,
  SegmentedControl,
  showToast,
  SwitchRow,
  TextField,
  UnsavedChangesGuard,
} from '../../../../components';
import { RemovedItemScreen } from '../../../../components/library/RemovedItemScreen';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useLeaveAfterSave } from '../../../../hooks/useLeaveAfterSave';
import {
  selectContentItems,
  selectDocument,
} from '../../../../redux/slices/librarySlice';
import { formatFileSize } from '../../../../utils/fileSize';
import { formatCount, joinDetails } from '../../../../utils/text';
import { DeleteDocumentSheet } from './DeleteDocumentSheet';
import { findDocumentUsage } from './documentUsage';
import { ReplaceFileCard } from './ReplaceFileCard';
import { SearchabilityCard } from './SearchabilityCard';

const MAX_TITLE_LENGTH = 200;

function describeVisibility({ mode, status }, publishedItemCount) {
  const listName = mode === 'medical' ? 'Protocols' : 'SOPs';
  if (status === 'draft' && publishedItemCount > 0) {
    return `Crews already open it from ${formatCount(publishedItemCount, 'published item')}. Turn on to also list it under ${listName}.`;
  }
  return `Lists the whole PDF under ${listName}`;
}

function DocumentForm({ document, navigation }) {
  // Only edited fields are sent, so a save never undoes another admin's change to the others.
  const [edits, setEdits] = useState({});
  const [isDeleting, setIsDeleting] = useState(false);
  const { isLeaving, leave } = useLeaveAfterSave();
  const save = useAdminAction();
  const usage = findDocumentUsage(useSelector(selectContentItems), document.id);
  const values = { ...document, ...edits };
  const hasChanges = Object.keys(edits).some(
    name => edits[name] !== document[name],
  );
  const titleError = values.title.trim() ? null : 'Enter a title.';
  const editField = name => value => setEdits({ ...edits, [name]: value });
  const routeParams = { documentId: document.id };

  async function saveEdits() {
    const { id, version } = document;
    const { error } = await save.run(api =>
      updateDocument(api, { id, version, ...edits }),
    );
    if (!error) {
      setEdits({});
      showToast('Saved');
    }
  }

  return (
    <Screen
      title="Manage PDF"
      subtitle={joinDetails(
        formatCount(document.pageCount, 'page'),
        formatFileSize(document.sizeBytes),
      )}
      actions={
        <>
          <IconButton
            icon={Eye}
            label="Open PDF"
            onPress={() => navigation.navigate('DocumentViewer', routeParams)}
          />
          <IconButton
            icon={Trash}
            label="Delete PDF"
            onPress={() => setIsDeleting(true)}
          />
        </>
      }
      footer={
        <>
          <ErrorNotice message={save.errorText} />
          <Button
            label="Save"
            disabled={!hasChanges || Boolean(titleError)}
            isLoading={save.isRunning}
            onPress={saveEdits}
          />
        </>
      }
    >
      <SearchabilityCard document={document} />
      <RowGroup>
        <ListRow
          icon={Scissors}
          title="Split into protocols or SOPs"
          subtitle={
            usage.rangeItems.length > 0
              ? `${formatCount(usage.rangeItems.length, 'item')} so far`
              : 'Each gets its own title, pin and doses'
          }
          onPress={() => navigation.navigate('SplitManual', routeParams)}
        />
      </RowGroup>
      <Card title="Details">
        <TextField
          label="Title"
          value={values.title}
          error={titleError}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          onChangeText={editField('title')}
        />
        <SegmentedControl
          label="Shown in"
          options={MODE_OPTIONS}
          value={values.mode}
          onChange={editField('mode')}
        />
        <SwitchRow
          title="Published"
          subtitle={describeVisibility(values, usage.publishedItemCount)}
          value={values.status === 'published'}
          onChange={isOn => editField('status')(isOn ? 'published' : 'draft')}
        />
      </Card>
      <ReplaceFileCard
        document={document}
        isSplit={usage.rangeItems.length > 0}
      />
      {isDeleting && !isLeaving && (
        <DeleteDocumentSheet
          document={document}
          usage={usage}
          onDeleted={() => {
            showToast('PDF deleted');
            leave();
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}

export function DocumentManageScreen({ navigation, route }) {
  const document = useSelector(state =>
    selectDocument(state, route.params.documentId),
  );
  return document ? (
    <DocumentForm
      key={document.id}
      document={document}
      navigation={navigation}
    />
  ) : (
    <RemovedItemScreen title="Manage PDF" />
  );
}
