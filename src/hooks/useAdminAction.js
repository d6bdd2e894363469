import { useAction } from './useAction';
import { useAdminWrite } from './useAdminWrite';

/**
 * useAction for admin writes: `run(api => request)`. When the server refuses a
 * field, `errorText` is that field's message.
 */
export function useAdminAction(extraTextByCode) {
  const action = useAction(useAdminWrite(), extraTextByCode);
  const [fieldMessage] = Object.values(action.error?.fields ?? {});
  return { ...action, errorText: fieldMessage ?? action.errorText };
}
