import { Card, Screen, LoadingState } from '../../../../components';
import { useServerData } from '../../../../hooks/useServerData';
import { ExtractionProgress } from '../documents/ExtractionProgress';

function LoadedProposal({ fetchProposal, children, ...screenProps }) {
  const { data, error, reload } = useServerData(fetchProposal);
  return data ? (
    children(data)
  ) : (
    <Screen {...screenProps}>
      <LoadingState
        errorTitle="The pages did not load"
        error={error}
        reload={reload}
      />
    </Screen>
  );
}

/**
 * Waits for the text of `document`, then renders `children(proposal)`. Other
 * props go to the Screen that is shown meanwhile.
 *
 * @param {(api: object) => Promise<object>} props.fetchProposal Must keep its identity.
 */
export function ProposalLoader({
  document,
  fetchProposal,
  children,
  ...screenProps
}) {
  if (document.textStatus === 'pending') {
    return (
      <Screen {...screenProps}>
        <Card title="Finding the sections">
          <ExtractionProgress document={document} />
        </Card>
      </Screen>
    );
  }
  return (
    <LoadedProposal
      key={document.sha256}
      fetchProposal={fetchProposal}
      {...screenProps}
    >
      {children}
    </LoadedProposal>
  );
}
