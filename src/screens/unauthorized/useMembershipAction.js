import { useDispatch } from 'react-redux';
import { fetchMembership } from '../../api/session';
import { useFormAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { completeJoin } from '../../redux/sessionThunks';

/** Submits `form` with `requestMembership(api, values)`, and opens the library. */
export function useMembershipAction(form, requestMembership) {
  const api = useApi();
  const dispatch = useDispatch();

  return useFormAction(form, async values => {
    const membership = await requestMembership(api, values).catch(error => {
      // The reply to an earlier attempt was lost, or another device joined.
      if (error.code === 'already_member') {
        return fetchMembership(api);
      }
      throw error;
    });
    await dispatch(completeJoin(membership));
  });
}
