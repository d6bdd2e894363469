import { addHours } from 'date-fns/addHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FieldMessage,
  Notice,
} from '../../../../components';
import { selectContentItemsById } from '../../../../redux/slices/librarySlice';
import { spacing } from '../../../../styles';
import { formatCount } from '../../../../utils/text';
import { joinTitles } from './linkedProtocols';
import { DoseComparison } from './review/DoseComparison';
import { compareDoseRows } from './review/doseReview';
import { PublicationFields } from './review/PublicationFields';

const SHIFT_CHANGE_HOUR = 7;
const CONFIRM_LABELS = {
  now: 'Publish',
  scheduled: 'Schedule',
  later: 'Save as pending',
};

function listDoseComparisons({ current, next }) {
  const isLive = current?.status === 'published';
  const previousRows = isLive
    ? current.doseRows
    : current?.lastPublishedDoseRows;
  return compareDoseRows(previousRows ?? [], next.doseRows ?? [], {
    includesUnchanged: !isLive,
  }).map(comparison => ({ ...comparison, medicationTitle: next.title }));
}

function findDraftMedications(changes, itemsById) {
  const publishedIds = changes.map(({ current }) => current?.id);
  const linkedIds = new Set(
    changes
      .flatMap(({ next }) => next.medicationLinks ?? [])
      .map(link => link.medicationId),
  );
  return [...linkedIds]
    .map(id => itemsById[id])
    .filter(
      item => item?.status === 'draft' && !publishedIds.includes(item.id),
    );
}

function createInitialOptions({ publication, effectiveAt }) {
  return {
    changeNote: '',
    requiresAcknowledgement: false,
    notifyMembers: false,
    ...publication,
    timing: effectiveAt ? 'scheduled' : 'now',
    effectiveAt: effectiveAt
      ? new Date(effectiveAt)
      : addHours(startOfTomorrow(), SHIFT_CHANGE_HOUR),
  };
}

function OpenReviewSheet({
  changes,
  options,
  onChangeOptions,
  canSchedule = false,
  isSaving,
  errorText,
  onConfirm,
  onClose,
}) {
  const [confirmedIds, setConfirmedIds] = useState([]);
  const [scheduleError, setScheduleError] = useState(null);
  const comparisons = useMemo(
    () => changes.flatMap(listDoseComparisons),
    [changes],
  );
  const draftMedications = findDraftMedications(
    changes,
    useSelector(selectContentItemsById),
  );
  const { timing: chosenTiming, effectiveAt, ...publication } = options;
  const timing = canSchedule ? chosenTiming : 'now';
  // An unscheduled pending change is reviewed again when it is published.
  const unconfirmedCount =
    timing === 'later'
      ? 0
      : comparisons
          .flatMap(comparison => comparison.warnings)
          .filter(warning => !confirmedIds.includes(warning.id)).length;

  const toggleWarning = id =>
    setConfirmedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );

  function confirmReview() {
    if (timing === 'scheduled' && effectiveAt <= Date.now()) {
      setScheduleError('Choose a time in the future.');
      return;
    }
    setScheduleError(null);
    onConfirm({
      publication,
      effectiveAt: timing === 'scheduled' ? effectiveAt.toISOString() : null,
      isDeferred: timing !== 'now',
    });
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={`Review ${changes.length === 1 ? changes[0].next.title : formatCount(changes.length, 'item')}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={errorText} />
          {unconfirmedCount > 0 && (
            <FieldMessage
              hint={`Confirm ${formatCount(unconfirmedCount, 'warning')} above to continue.`}
            />
          )}
          <Button
            label={CONFIRM_LABELS[timing]}
            disabled={unconfirmedCount > 0}
            isLoading={isSaving}
            onPress={confirmReview}
          />
        </>
      }
    >
      <FlatList
        data={comparisons}
        keyExtractor={({ previous, next }) => (next ?? previous).id}
        renderItem={({ item }) => (
          <DoseComparison
            {...item}
            confirmedIds={confirmedIds}
            onToggleWarning={toggleWarning}
          />
        )}
        ListHeaderComponent={
          draftMedications.length > 0 ? (
            <Notice
              style={styles.notice}
              message={`Not published yet: ${joinTitles(draftMedications)}. Crews see “Medication not available” until you publish.`}
            />
          ) : null
        }
        ListFooterComponent={
          <PublicationFields
            options={options}
            canSchedule={canSchedule}
            scheduleError={scheduleError}
            onChange={changedOptions => {
              setScheduleError(null);
              onChangeOptions(changedOptions);
            }}
          />
        }
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </BottomSheet>
  );
}

/**
 * The one review that precedes every publication. The note and options survive
 * closing the sheet; confirmations of warnings do not.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {{current: object | null, next: object}[]} props.changes The cached item, and what replaces it.
 * @param {{publication?: object, effectiveAt?: string}} [props.initialChoice] Prefills the options.
 * @param {boolean} [props.canSchedule] Offers to schedule the change or keep it pending.
 * @param {boolean} [props.isSaving]
 * @param {string} [props.errorText]
 * @param {(choice: {publication: object, effectiveAt: string | null, isDeferred: boolean}) => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function PublishReviewSheet({
  isVisible,
  initialChoice,
  ...sheetProps
}) {
  const [editedOptions, setEditedOptions] = useState({});
  if (!isVisible) {
    return null;
  }
  return (
    <OpenReviewSheet
      {...sheetProps}
      options={{
        ...createInitialOptions(initialChoice ?? {}),
        ...editedOptions,
      }}
      onChangeOptions={changedOptions =>
        setEditedOptions(options => ({ ...options, ...changedOptions }))
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  listContent: { paddingHorizontal: spacing.lg },
  notice: { marginBottom: spacing.md },
});
