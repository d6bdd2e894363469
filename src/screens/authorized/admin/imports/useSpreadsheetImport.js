import { useState } from 'react';
import { getErrorText } from '../../../../api/errors';
import { importSpreadsheet } from '../../../../api/imports';
import { useAction } from '../../../../hooks/useAction';
import { useAdminWrite } from '../../../../hooks/useAdminWrite';
import { useApi } from '../../../../hooks/useApi';
import { useServices } from '../../../../hooks/useServices';
import { readMapping } from './columnMapping';
import { IMPORT_ERROR_TEXTS } from './importKinds';

/**
 * Steps through 'file', 'mapping', 'preview' and 'done'. The server keeps
 * nothing between steps, so each request sends the file again.
 */
export function useSpreadsheetImport(kind) {
  const api = useApi();
  const runWrite = useAdminWrite();
  const { documentPicker } = useServices();
  const [state, setState] = useState({ step: 'file' });
  const [progress, setProgress] = useState(null);
  const { run, isRunning, error, clearError } = useAction(async task => {
    setProgress(null);
    await task();
  });

  function sendFile(file, options) {
    setProgress(0);
    return importSpreadsheet(api, kind, {
      file,
      onProgress: setProgress,
      ...options,
    });
  }

  const chooseFile = () =>
    run(async () => {
      const file = await documentPicker.pickFile('spreadsheet');
      if (!file) {
        return;
      }
      const result = await sendFile(file, { dryRun: true });
      // A corrected copy of the file keeps the mapping that the admin made.
      const hasSameColumns =
        JSON.stringify(result.columns.map(column => column.header)) ===
        JSON.stringify(state.result?.columns.map(column => column.header));
      const mapping = hasSameColumns ? state.mapping : readMapping(result);
      setState({ step: 'mapping', file, result, mapping });
    });

  const showPreview = () =>
    run(async () => {
      const { file, mapping } = state;
      const result = await sendFile(file, { dryRun: true, mapping });
      setState({ ...state, step: 'preview', result });
    });

  const confirmImport = () =>
    run(async () => {
      const { file, mapping } = state;
      const result = await runWrite(() =>
        sendFile(file, { dryRun: false, mapping }),
      );
      setState({ ...state, step: 'done', result });
    });

  return {
    ...state,
    isRunning,
    progress: isRunning ? progress : null,
    errorText:
      error && (error.fields?.file ?? getErrorText(error, IMPORT_ERROR_TEXTS)),
    chooseFile,
    showPreview,
    confirmImport,
    setMapping: mapping => setState({ ...state, mapping }),
    goToStep(step) {
      clearError();
      setState({ ...state, step });
    },
  };
}
