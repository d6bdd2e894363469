import { useState } from 'react';
import {
  Card,
  Notice,
  Screen,
  SelectField,
  LoadingState,
} from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import { ChangeNoteCard } from '../../changes/ChangeNoteCard';
import { VersionComparison } from '../../changes/comparison/VersionComparison';
import { ReadProgressCard } from './ReadProgressCard';
import { RestoreButton } from './RestoreButton';
import { formatPeriod } from './revisionPeriods';
import { useRevisions } from './useRevisionData';
import { VersionBody } from './VersionBody';
import { ViewSelector } from './ViewSelector';

const getLabel = revision => `Version ${revision.version}`;

/** Compares `revision` with one of `otherRevisions`, always from the earlier to the later. */
function RevisionComparison({ revision, otherRevisions }) {
  const [otherVersion, setOtherVersion] = useState(null);
  const other =
    otherRevisions.find(({ version }) => version === otherVersion) ??
    otherRevisions.find(({ version }) => version < revision.version) ??
    otherRevisions[0];
  const [earlier, later] =
    other.version < revision.version ? [other, revision] : [revision, other];
  return (
    <>
      <Card>
        <SelectField
          label="Compare with"
          hint={`Shows what changed from version ${earlier.version} to ${later.version}.`}
          options={otherRevisions.map(option => ({
            value: option.version,
            label: getLabel(option),
            description: formatPeriod(option),
          }))}
          value={other.version}
          onChange={setOtherVersion}
        />
      </Card>
      <VersionComparison
        previous={earlier.snapshot}
        next={later.snapshot}
        previousLabel={getLabel(earlier)}
        nextLabel={getLabel(later)}
      />
    </>
  );
}

/** Route params: `{id, version}`. */
export function RevisionScreen({ route }) {
  const { id, version } = route.params;
  const { data: revisions, ...loading } = useRevisions(id);
  const [chosenView, setChosenView] = useState(null);
  const title = `Version ${version}`;
  const revision = revisions?.find(other => other.version === version);
  if (!revision) {
    return (
      <Screen title={title}>
        <LoadingState errorTitle="Can’t load this version" {...loading} />
      </Screen>
    );
  }

  const otherRevisions = revisions.filter(other => other !== revision);
  const isFirstVersion = revision === revisions[revisions.length - 1];
  const view = chosenView ?? (isFirstVersion ? 'whole' : 'changes');
  const isLive = !revision.endedAt;
  return (
    <Screen
      title={title}
      subtitle={joinDetails(revision.snapshot.title, isLive && 'Live')}
      headerContent={
        otherRevisions.length > 0 && (
          <ViewSelector value={view} onChange={setChosenView} />
        )
      }
      footer={
        !isLive && (
          <RestoreButton
            id={id}
            revision={revision}
            latestRevision={revisions[0]}
          />
        )
      }
    >
      {!isLive && <Notice message="No longer in force. Not for field use." />}
      <ChangeNoteCard
        caption={`${revision.authorName} · ${formatPeriod(revision)}`}
        note={revision.note}
      />
      {view === 'changes' ? (
        <RevisionComparison
          revision={revision}
          otherRevisions={otherRevisions}
        />
      ) : (
        <VersionBody snapshot={revision.snapshot} />
      )}
      {revision.requiresAcknowledgement && (
        <ReadProgressCard id={id} version={version} />
      )}
    </Screen>
  );
}
