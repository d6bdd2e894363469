import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '../redux/syncThunks';

/** Returns the `refreshing` and `onRefresh` props that make pull-to-refresh sync. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  };

  return { refreshing, onRefresh };
}
