import { Button, ErrorNotice, ProgressBar } from '../../../../components';

/** A step's main button, under the progress or the error of its request. */
export function StepFooter({ flow, ...buttonProps }) {
  return (
    <>
      <ErrorNotice message={flow.errorText} />
      {flow.progress !== null && (
        <ProgressBar fraction={flow.progress} label="Upload progress" />
      )}
      <Button isLoading={flow.isRunning} {...buttonProps} />
    </>
  );
}
