import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn(), unlink: jest.fn() },
}));

const PICKED_FILE = {
  uri: 'content://1',
  name: 'a.pdf',
  size: null,
  type: null,
};
const REPORT = { fileName: 'a/b.csv', mediaType: 'text/csv', text: 'Name' };

test('uploads the local copy of a file with no size or type', async () => {
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///copy' },
  ]);

  expect(await documentPicker.pickFile('pdf')).toEqual({
    name: 'a.pdf',
    sizeBytes: null,
    uploadPart: {
      uri: 'file:///copy',
      name: 'a.pdf',
      type: 'application/octet-stream',
    },
  });
});

test('rejects when the copy resolves with an error', async () => {
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'no space' }]);

  await expect(documentPicker.pickFile('pdf')).rejects.toThrow('no space');
});

test('returns null when the user picks no file', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile('pdf')).toBeNull();
});

test('returns false when the user cancels a save', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.saveFile(REPORT)).toBe(false);
});

test('rejects when a save resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'read-only' }]);

  await expect(documentPicker.saveFile(REPORT)).rejects.toThrow('read-only');
});

test('returns null when the user picks no image', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects when the image picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('permission');
});
