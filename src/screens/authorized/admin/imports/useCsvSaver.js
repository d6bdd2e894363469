import { showToast } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';

const BYTE_ORDER_MARK = '\ufeff';

/** Returns `saveCsv(name, text)`, which asks the user where to save the file. */
export function useCsvSaver() {
  const { documentPicker } = useServices();
  return async function saveCsv(name, text) {
    const isSaved = await documentPicker.saveFile({
      fileName: `${name}.csv`,
      mediaType: 'text/csv',
      // Decoding a response can drop the mark, which Excel needs to read UTF-8.
      text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
    });
    if (isSaved) {
      showToast('File saved');
    }
  };
}
