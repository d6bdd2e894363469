import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { fetchSplitProposal } from '../../../../api/manuals';
import { RemovedItemScreen } from '../../../../components/library/RemovedItemScreen';
import { selectDocument } from '../../../../redux/slices/librarySlice';
import { ProposalLoader } from './ProposalLoader';
import { SectionReview } from './SectionReview';

export function SplitManualScreen({ route }) {
  const { documentId } = route.params;
  const document = useSelector(state => selectDocument(state, documentId));
  const fetchProposal = useCallback(
    api => fetchSplitProposal(api, documentId),
    [documentId],
  );
  if (!document) {
    return <RemovedItemScreen title="Split manual" />;
  }
  return (
    <ProposalLoader
      title="Split manual"
      subtitle={document.title}
      document={document}
      fetchProposal={fetchProposal}
    >
      {proposal => <SectionReview document={document} proposal={proposal} />}
    </ProposalLoader>
  );
}
