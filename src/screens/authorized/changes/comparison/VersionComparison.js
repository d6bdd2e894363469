import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Divider, Notice, ThemedText } from '../../../../components';
import {
  selectContentItemsById,
  selectDocumentsById,
} from '../../../../redux/slices/librarySlice';
import { spacing } from '../../../../styles';
import { joinDetails } from '../../../../utils/text';
import { compareDoses } from './compareDoses';
import { compareEntries } from './compareEntries';
import { DiffText } from './DiffText';
import { DoseDifference } from './DoseDifference';

function EntryDifference({ label, remarks, headingParts, textParts }) {
  const caption = joinDetails(label, ...remarks);
  return (
    <View style={styles.entry}>
      {caption ? (
        <ThemedText variant="overline" color="textMuted">
          {caption}
        </ThemedText>
      ) : null}
      <DiffText variant="bodyBold" parts={headingParts} />
      <DiffText parts={textParts} />
    </View>
  );
}

function DifferenceCard({ title, differences, renderDifference }) {
  return (
    <Card title={title}>
      {differences.map((difference, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderDifference(difference)}
        </Fragment>
      ))}
    </Card>
  );
}

/** The cards that show how `next` differs from `previous`, doses first. */
export function VersionComparison({
  previous,
  next,
  previousLabel = 'Was',
  nextLabel = 'Now',
  isPending = false,
}) {
  const itemsById = useSelector(selectContentItemsById);
  const documentsById = useSelector(selectDocumentsById);
  const doses = useMemo(
    () => compareDoses(previous.doseRows, next.doseRows),
    [previous, next],
  );
  const groups = useMemo(
    () => compareEntries(previous, next, { itemsById, documentsById }),
    [previous, next, itemsById, documentsById],
  );

  if (doses.length + groups.length === 0) {
    return <Notice tone="neutral" message="The doses and text are the same." />;
  }
  return (
    <>
      {doses.length > 0 && (
        <DifferenceCard
          title="Doses"
          differences={doses}
          renderDifference={dose => (
            <DoseDifference
              {...dose}
              previousLabel={previousLabel}
              nextLabel={nextLabel}
              isPending={isPending}
            />
          )}
        />
      )}
      {groups.map(({ title, entries }) => (
        <DifferenceCard
          key={title}
          title={title}
          differences={entries}
          renderDifference={entry => <EntryDifference {...entry} />}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
});
