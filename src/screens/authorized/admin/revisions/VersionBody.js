import { StackActions, useNavigation } from '@react-navigation/native';
import BookText from 'lucide-react-native/icons/book-text';
import Pill from 'lucide-react-native/icons/pill';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup } from '../../../../components';
import {
  selectContentItemsById,
  selectDocumentsById,
} from '../../../../redux/slices/librarySlice';
import { joinDetails } from '../../../../utils/text';
import {
  describeLink,
  describePdf,
  listVersionPdfs,
} from '../../changes/comparison/versionEntries';
import { ContentBody } from '../../library/ContentBody';
import { formatDoseSummary, formatDoseTitle } from '../editor/dose/doseLabels';

/**
 * The whole of a version that may not be live. Its doses are plain text, so
 * that nobody calculates from a superseded rule or takes today's dose for it.
 */
export function VersionBody({ snapshot }) {
  const navigation = useNavigation();
  const itemsById = useSelector(selectContentItemsById);
  const pdfs = listVersionPdfs(snapshot, useSelector(selectDocumentsById));
  const { body } = snapshot;
  // Any type but 'medication' leaves out the dose chips.
  const textOnlyItem = {
    ...snapshot,
    type: 'sop',
    medicationLinks: [],
    documentIds: [],
    body: { ...body, documentRanges: [] },
  };

  return (
    <>
      <RowGroup label="Doses">
        {snapshot.doseRows.map(row => (
          <ListRow
            key={row.id}
            title={formatDoseSummary(row)}
            subtitle={joinDetails(formatDoseTitle(row), row.note)}
          />
        ))}
      </RowGroup>
      {[
        ['Contraindications', body.contraindications],
        ['Indications', body.indications],
      ].map(([label, lines]) => (
        <RowGroup key={label} label={label}>
          {lines.map((line, index) => (
            <ListRow key={index} title={line} />
          ))}
        </RowGroup>
      ))}
      <ContentBody item={textOnlyItem} />
      <RowGroup label="Linked doses">
        {snapshot.medicationLinks.map((link, index) => (
          <ListRow
            key={index}
            icon={Pill}
            title={describeLink(link, itemsById)}
            subtitle={joinDetails(link.note, 'Dose history')}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('Revisions', { id: link.medicationId }),
              )
            }
          />
        ))}
      </RowGroup>
      <RowGroup label="PDFs">
        {pdfs.map((pdf, index) => (
          <ListRow
            key={index}
            icon={BookText}
            title={describePdf(pdf)}
            subtitle={pdf.file?.fileName ?? 'No longer in your library'}
            onPress={
              pdf.file &&
              (() =>
                navigation.navigate('RevisionFile', {
                  documentId: pdf.documentId,
                  sha256: (pdf.range ?? pdf.file).sha256,
                  title: pdf.file.title,
                  page: pdf.range?.firstPage,
                }))
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
