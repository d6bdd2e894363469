import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../redux/sessionThunks';
import { selectOutboxEntries } from '../../redux/slices/outboxSlice';
import { selectIsOffline } from '../../redux/slices/syncSlice';
import { formatCount } from '../../utils/text';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { Notice } from '../Notice';

export function SignOutSheet(sheetProps) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const unsentCount = useSelector(selectOutboxEntries).length;
  const action = useAction(() => dispatch(signOut()));

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title="Sign out?"
      message="The library, files, checklist runs and timer logs are removed from this phone."
      confirmLabel="Sign out and remove"
      isLoading={action.isRunning}
      errorText={action.errorText}
      onConfirm={() => action.run()}
    >
      {isOffline && (
        <Notice message="You are offline. You won’t have your protocols until you have a signal and sign in again." />
      )}
      {unsentCount > 0 && (
        <Notice
          message={`${formatCount(unsentCount, 'unsent change')} to your pins or read receipts will be lost.`}
        />
      )}
    </ConfirmSheet>
  );
}
