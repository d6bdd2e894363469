import { useSelector } from 'react-redux';
import {
  Button,
  ErrorNotice,
  FieldMessage,
  ProgressBar,
} from '../../../../components';
import { selectSyncStatus } from '../../../../redux/slices/syncSlice';

function RequestProgress({ uploadFraction }) {
  const { progress } = useSelector(selectSyncStatus);
  let label = uploadFraction < 1 ? 'Uploading…' : 'Checking the rows…';
  let fraction = uploadFraction;
  if (progress?.phase === 'index') {
    label = 'Saving to this phone…';
    fraction = progress.completedCount / Math.max(progress.totalCount, 1);
  }
  return (
    <>
      <FieldMessage hint={label} />
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
}

/** A step's main button, under the progress or the error of its request. */
export function StepFooter({ flow, ...buttonProps }) {
  return (
    <>
      <ErrorNotice message={flow.errorText} />
      {flow.progress !== null && (
        <RequestProgress uploadFraction={flow.progress} />
      )}
      <Button isLoading={flow.isRunning} {...buttonProps} />
    </>
  );
}
