import BlobUtil from 'react-native-blob-util';
import { fileStore } from './fileStore';

jest.mock('react-native-blob-util', () => {
  const paths = new Set();
  return {
    paths,
    config: jest.fn(),
    fs: {
      dirs: { DocumentDir: '/App Data' },
      exists: async path => paths.has(path),
      unlink: async path => paths.delete(path),
      async mkdir(path) {
        if (paths.has(path)) {
          throw new Error('EEXIST');
        }
        paths.add(path);
      },
      async mv(source, destination) {
        if (paths.has(destination)) {
          throw new Error('An item with the same name already exists.');
        }
        paths.delete(source);
        paths.add(destination);
      },
    },
  };
});

const DIRECTORY = '/App Data/offline/files';
const REQUEST = { url: 'https://api.example.com/file', fileName: 'a.partial' };

/** `start` gets the task and its `resolve`. Canceling rejects, as in the library. */
function mockDownload(start) {
  BlobUtil.config.mockReturnValue({
    fetch() {
      let handlers;
      const task = new Promise((resolve, reject) => {
        handlers = { resolve, reject };
      });
      task.cancel = () => handlers.reject(new Error('canceled'));
      task.progress = listener => {
        task.reportProgress = listener;
      };
      setImmediate(() => start(task, handlers.resolve));
      return task;
    },
  });
}

beforeEach(() => BlobUtil.paths.clear());

test('reports the status of a refused download', async () => {
  BlobUtil.paths.add(DIRECTORY);
  mockDownload((task, resolve) => resolve({ info: () => ({ status: 401 }) }));

  expect(await fileStore.downloadFile(REQUEST)).toEqual({ status: 401 });
});

test('reports the received bytes', async () => {
  const onProgress = jest.fn();
  mockDownload((task, resolve) => {
    task.reportProgress(512, 2048);
    resolve({ info: () => ({ status: 200 }) });
  });

  await fileStore.downloadFile({ ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(512);
});

test('cancels a download when its signal aborts', async () => {
  const controller = new AbortController();
  mockDownload(() => controller.abort());

  await expect(
    fileStore.downloadFile({ ...REQUEST, signal: controller.signal }),
  ).rejects.toThrow('canceled');
});

test('moves a file onto one that exists', async () => {
  BlobUtil.paths.add(`${DIRECTORY}/a.partial`).add(`${DIRECTORY}/a`);

  await fileStore.moveFile('a.partial', 'a');

  expect([...BlobUtil.paths]).toEqual([`${DIRECTORY}/a`]);
});

test('lists no files before the first download', async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test('escapes spaces in a file URI', async () => {
  expect(await fileStore.getFileUri('a')).toBe(
    'file:///App%20Data/offline/files/a',
  );
});
