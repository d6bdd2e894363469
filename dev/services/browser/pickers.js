const ACCEPTED_TYPES = {
  pdf: 'application/pdf',
  spreadsheet: '.csv,.xlsx',
  image: 'image/jpeg,image/png,image/webp',
};

function pickFile(kind) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.hidden = true;
    const finishPicking = () => {
      const [file] = input.files;
      input.remove();
      resolve(
        file
          ? { name: file.name, sizeBytes: file.size, uploadPart: file }
          : null,
      );
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

async function saveFile({ fileName, mediaType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mediaType }));
  link.download = fileName;
  link.click();
  return true;
}

export const documentPicker = { pickFile, saveFile };

export const imagePicker = { pickImage: () => pickFile('image') };
