import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { uploadImage } from '../../../../../api/documents';
import { Button, FieldMessage, UploadRow } from '../../../../../components';
import { useFileUpload } from '../../../../../hooks/useFileUpload';
import { useServices } from '../../../../../hooks/useServices';
import { ContentImage } from '../../../library/body/ContentImage';
import { useUploadTracking } from './uploadTracker';

/** The image id in the form field `name`. `subject` names its owner: "step 2". */
export function ImageField({ name, subject }) {
  const { imagePicker } = useServices();
  const { field, fieldState } = useController({ name });
  const upload = useFileUpload(() => imagePicker.pickImage(), uploadImage);
  useUploadTracking(upload.progress !== null);

  // Reordering the list during an upload changes `name`, and so the field.
  const fieldRef = useRef(field);
  useEffect(() => {
    fieldRef.current = field;
  });

  async function addImage() {
    const image = await upload.startUpload();
    if (image) {
      fieldRef.current.onChange(image.id);
    }
  }

  if (!field.value) {
    return (
      <UploadRow
        icon={ImagePlus}
        label={`Add a picture to ${subject}`}
        progress={upload.progress}
        error={upload.errorText}
        onPress={addImage}
      />
    );
  }
  return (
    <>
      <ContentImage documentId={field.value} label={subject} />
      <FieldMessage error={fieldState.error?.message} />
      <Button
        variant="text"
        icon={Trash2}
        label={`Remove picture from ${subject}`}
        onPress={() => field.onChange(null)}
      />
    </>
  );
}
