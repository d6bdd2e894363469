import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { targetOpened } from '../redux/slices/recentItemsSlice';

/** Lists the screen's subject under Recent on Home. `targetType` is that of a pin. */
export function useRecentTarget(targetType, targetId) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(targetOpened({ targetType, targetId }));
  }, [dispatch, targetType, targetId]);
}
