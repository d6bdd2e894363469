import { launchImageLibrary } from 'react-native-image-picker';

// Twice the width that the server keeps, and far below its size limits.
const MAX_SIDE_PIXELS = 3200;

export const imagePicker = {
  async pickImage() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_SIDE_PIXELS,
        maxHeight: MAX_SIDE_PIXELS,
        quality: 0.9,
        // Converts HEIC, which the server does not accept, to JPEG.
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(
        `The image picker failed (${errorCode}): ${errorMessage}`,
      );
    }
    const [{ uri, fileName: name = 'Photo', fileSize, type }] = assets;
    return {
      name,
      sizeBytes: fileSize ?? null,
      uploadPart: { uri, name, type: type ?? 'image/jpeg' },
    };
  },
};
