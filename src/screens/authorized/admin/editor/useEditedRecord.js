import { useState } from 'react';
import { useAction } from '../../../../hooks/useAction';
import { useApi } from '../../../../hooks/useApi';

/**
 * Holds the record that a form started from. A sync does not change it, so a
 * save carries the version that the admin saw. `reload.run()` replaces it with
 * the server's, and changes `formKey`.
 */
export function useEditedRecord(getInitialRecord, fetchRecord) {
  const api = useApi();
  const [record, setRecord] = useState(getInitialRecord);
  const [formKey, setFormKey] = useState(0);
  const reload = useAction(async () => {
    setRecord(await fetchRecord(api, record.id));
    setFormKey(key => key + 1);
  });

  return { record, formKey, reload };
}
