import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { fetchReplacementProposal } from '../../../../api/manuals';
import { EmptyState, Screen } from '../../../../components';
import {
  selectDocument,
  selectDocuments,
} from '../../../../redux/slices/librarySlice';
import { findReplacement } from '../documents/documentUsage';
import { ProposalLoader } from './ProposalLoader';
import { ReplacementReview } from './ReplacementReview';

const TITLE = 'Review new edition';

export function ReviewReplacementScreen({ navigation, route }) {
  const { documentId } = route.params;
  const document = useSelector(state => selectDocument(state, documentId));
  const replacement = useSelector(state =>
    findReplacement(selectDocuments(state), documentId),
  );
  const replacementId = replacement?.id;
  const fetchProposal = useCallback(
    api => fetchReplacementProposal(api, documentId, replacementId),
    [documentId, replacementId],
  );

  if (!document || !replacement) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={CircleCheck}
          title="Nothing to review"
          message="The new edition was put in place or discarded."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  const screenProps = { title: TITLE, subtitle: replacement.fileName };
  return (
    <ProposalLoader
      {...screenProps}
      key={replacementId}
      document={replacement}
      fetchProposal={fetchProposal}
    >
      {proposal => (
        <ReplacementReview
          {...screenProps}
          document={document}
          replacement={replacement}
          matches={proposal.ranges}
        />
      )}
    </ProposalLoader>
  );
}
