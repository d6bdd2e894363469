import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  RowList,
  Screen,
  LoadingState,
} from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { useSyncRefresh } from '../../../../hooks/useSyncRefresh';
import { selectContentItem } from '../../../../redux/slices/librarySlice';
import { formatDate } from '../../../../utils/dates';
import { listRevisionsInForce } from './revisionPeriods';
import { TimelineRow } from './TimelineRow';
import { useRevisions } from './useRevisionData';

function DateFilter({ date, onChange }) {
  const { DateTimeInput } = useServices();
  if (!date) {
    return (
      <Button
        variant="secondary"
        isCompact
        icon={CalendarSearch}
        label="In force on a date"
        onPress={() => onChange(new Date())}
      />
    );
  }
  return (
    <Card>
      <DateTimeInput
        label="In force on"
        mode="date"
        value={date}
        onChange={onChange}
      />
      <Button
        variant="text"
        label="Show all versions"
        onPress={() => onChange(null)}
      />
    </Card>
  );
}

/** Route params: `{id}` of an item, which may have been deleted. */
export function RevisionsScreen({ route, navigation }) {
  const { id } = route.params;
  const item = useSelector(state => selectContentItem(state, id));
  const { data: revisions, ...loading } = useRevisions(id);
  const refresh = useSyncRefresh();
  const [date, setDate] = useState(null);

  if (!revisions?.length) {
    return (
      <Screen title="History" subtitle={item?.title}>
        {revisions ? (
          <EmptyState
            icon={History}
            title="Never published"
            message="Each version that you publish is kept here."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        ) : (
          <LoadingState errorTitle="Can’t load the history" {...loading} />
        )}
      </Screen>
    );
  }

  const [latest] = revisions;
  const visibleRevisions = date
    ? listRevisionsInForce(revisions, date)
    : revisions;
  return (
    <Screen
      title="History"
      subtitle={item?.title ?? latest.snapshot.title}
      isScrollable={false}
    >
      <RowList
        hasSeparateCards
        header={
          <>
            {latest.endedAt && (
              <Notice
                message={`${item ? 'Unpublished' : 'Deleted'}. Crews last had it on ${formatDate(latest.endedAt)}. Open a version to restore it.`}
              />
            )}
            <DateFilter date={date} onChange={setDate} />
          </>
        }
        items={visibleRevisions}
        keyExtractor={revision => String(revision.version)}
        renderRow={(revision, index) => (
          <TimelineRow
            revision={revision}
            isFirst={index === 0}
            isLast={index === visibleRevisions.length - 1}
            onPress={() =>
              navigation.navigate('Revision', { id, version: revision.version })
            }
          />
        )}
        empty={
          <EmptyState
            icon={CalendarSearch}
            title="Not published that day"
            message="Crews had no version of this item then. Try another date."
          />
        }
        {...refresh}
      />
    </Screen>
  );
}
