import { useState } from 'react';
import { useApi } from '../../../../hooks/useApi';
import { getErrorText } from '../../../../api/errors';
import { showToast } from '../../../../components';

/**
 * Holds the record that a form started from. A sync does not change it, so a
 * save carries the version that the admin saw. `reload.run()` replaces it with
 * the server's, and changes `formKey`.
 */
export function useEditedRecord(getInitialRecord, fetchRecord) {
  const api = useApi();
  const [record, setRecord] = useState(getInitialRecord);
  const [formKey, setFormKey] = useState(0);
  const [isRunning, setIsRunning] = useState(false);

  async function run() {
    setIsRunning(true);
    try {
      setRecord(await fetchRecord(api, record.id));
      setFormKey(key => key + 1);
    } catch (error) {
      showToast(getErrorText(error), 'error');
    } finally {
      setIsRunning(false);
    }
  }

  return { record, formKey, reload: { run, isRunning } };
}
