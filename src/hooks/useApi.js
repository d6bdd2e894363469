import { useStore } from 'react-redux';

/** Returns the axios client that the functions of src/api take first. */
export function useApi() {
  return useStore().dependencies.api;
}
