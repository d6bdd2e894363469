import { useCallback } from 'react';
import { fetchReadReport, fetchRevisions } from '../../../../api/revisions';
import { useServerData } from '../../../../hooks/useServerData';

export function useRevisions(id) {
  return useServerData(useCallback(api => fetchRevisions(api, id), [id]));
}

export function useReadReport(id, version) {
  return useServerData(
    useCallback(api => fetchReadReport(api, id, version), [id, version]),
  );
}
