import { useStore } from 'react-redux';

export function useSearchIndex() {
  return useStore().dependencies.searchIndex;
}
