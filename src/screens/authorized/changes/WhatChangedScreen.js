import Check from 'lucide-react-native/icons/check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  showToast,
} from '../../../components';
import { RemovedItemScreen } from '../../../components/library/RemovedItemScreen';
import { PatientBar } from '../../../components/patient/PatientBar';
import { useAction } from '../../../hooks/useAction';
import { acknowledgeChange } from '../../../redux/pinThunks';
import { selectContentItem } from '../../../redux/slices/librarySlice';
import {
  changeSeen,
  selectLatestAcknowledgement,
  selectNeedsAcknowledgement,
  selectSeenVersion,
} from '../../../redux/slices/seenChangesSlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { getBaseline, listChanges } from '../../../utils/changeStatus';
import { getContentType } from '../../../utils/contentTypes';
import { formatDate, formatDateAndTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ReadProgressCard } from '../admin/revisions/ReadProgressCard';
import { ContentBody } from '../library/ContentBody';
import { ChangeNoteCard } from './ChangeNoteCard';
import { VersionComparison } from './comparison/VersionComparison';

const SCREEN_TITLE = 'What changed';

function AcknowledgeButton({ item, onAcknowledged }) {
  const dispatch = useDispatch();
  const { run, isRunning, errorText } = useAction(async () => {
    await dispatch(
      acknowledgeChange({ contentItemId: item.id, version: item.version }),
    );
    showToast('Marked as read');
    onAcknowledged();
  });
  return (
    <>
      <ErrorNotice message={errorText} />
      <Button
        icon={Check}
        label="I have read this"
        isLoading={isRunning}
        onPress={run}
      />
    </>
  );
}

function ChangeDetail({ item, isSuperseding, navigation }) {
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectIsAdmin);
  const { id, version } = item;
  const needsAcknowledgement = useSelector(state =>
    selectNeedsAcknowledgement(state, item),
  );
  const acknowledgement = useSelector(state =>
    selectLatestAcknowledgement(state, id),
  );
  // Kept from the first render, because showing this screen advances it.
  const [seenVersion] = useState(
    useSelector(state => selectSeenVersion(state, id)),
  );
  const baseline = getBaseline(item, seenVersion);
  const changes = listChanges(item, seenVersion).reverse();
  const requiredChange = changes.find(change => change.requiresAcknowledgement);
  const { icon, noun } = getContentType(item);
  const showsDoseChips =
    !baseline && item.doseRows.length + item.medicationLinks.length > 0;

  useEffect(() => {
    dispatch(changeSeen({ id, version }));
  }, [dispatch, id, version]);

  return (
    <Screen
      title={baseline ? SCREEN_TITLE : `New ${noun}`}
      subtitle={joinDetails(
        item.title,
        baseline && `Version ${baseline.version} to ${version}`,
      )}
      headerContent={showsDoseChips && <PatientBar />}
      footer={
        needsAcknowledgement && (
          <AcknowledgeButton item={item} onAcknowledged={navigation.goBack} />
        )
      }
    >
      {isSuperseding && (
        <Notice
          role="alert"
          message="This changed again while it was open. You are now reading the latest change."
        />
      )}
      {acknowledgement?.version === version && (
        <Notice
          tone="success"
          message={`You read this on ${formatDateAndTime(acknowledgement.acknowledgedAt)}.`}
        />
      )}
      {changes
        .filter(change => change.note)
        .map(change => (
          <ChangeNoteCard
            key={change.version}
            caption={`Note from ${change.authorName} · ${formatDate(change.publishedAt)}`}
            note={change.note}
          />
        ))}
      {baseline ? (
        <>
          <VersionComparison previous={baseline} next={item} />
          <RowGroup>
            <ListRow
              icon={icon}
              title={`Open ${item.title}`}
              subtitle={`The whole ${noun}`}
              onPress={() => navigation.navigate('ContentDetail', { id })}
            />
          </RowGroup>
        </>
      ) : (
        <ContentBody item={item} />
      )}
      {isAdmin && requiredChange && (
        <ReadProgressCard id={id} version={requiredChange.version} />
      )}
    </Screen>
  );
}

/** Route params: `{id}`. Reads only the cache, so it works offline. */
export function WhatChangedScreen({ route, navigation }) {
  const item = useSelector(state => selectContentItem(state, route.params.id));
  const [openedItem] = useState(item);
  if (!item) {
    return <RemovedItemScreen title={SCREEN_TITLE} />;
  }
  if (!item.change) {
    return (
      <Screen title={SCREEN_TITLE} subtitle={item.title}>
        <EmptyState
          icon={FileDiff}
          title="Not published"
          message="Changes show here once this item is published."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  // A new version remounts the screen, which scrolls to the notice about it.
  return (
    <ChangeDetail
      key={`${item.id}:${item.version}`}
      item={item}
      isSuperseding={
        openedItem?.id === item.id && openedItem.version !== item.version
      }
      navigation={navigation}
    />
  );
}
