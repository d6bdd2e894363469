import { act } from '@testing-library/react-native';
import { renderDeviceHook } from '../../tests/support/renderDeviceHook';
import { holdReply } from '../../tests/support/stubServer';
import {
  buildSyncedDocument,
  setUpStubbedDevice,
} from '../../tests/support/stubSync';
import { useCachedFile } from './useCachedFile';

const FIRST_EDITION = buildSyncedDocument('first');

const context = setUpStubbedDevice();

function syncFile(document, handler) {
  context.server.handlers['GET /documents/document-1/file'] = handler;
  return context.syncWith({ documents: [document] });
}

async function renderCachedFile() {
  const { result, unmount } = renderDeviceHook(
    () => useCachedFile('document-1'),
    context.device.getStore(),
  );
  await act(async () => {});
  unmount();
  return result.current;
}

test('is ready with the URI of a verified file', async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));

  expect(await renderCachedFile()).toEqual({
    status: 'ready',
    uri: `file:///library/${FIRST_EDITION.sha256}`,
    sha256: FIRST_EDITION.sha256,
    isSuperseded: false,
  });
});

test('opens the previous file as superseded while its replacement is missing', async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));

  await syncFile(buildSyncedDocument('second'), () => null);

  expect(await renderCachedFile()).toMatchObject({
    status: 'ready',
    sha256: FIRST_EDITION.sha256,
    isSuperseded: true,
  });
});

test('is downloading during the download', async () => {
  const download = holdReply({ body: 'first' });
  const sync = syncFile(FIRST_EDITION, download.handler);
  await download.started;

  expect(await renderCachedFile()).toMatchObject({ status: 'downloading' });
  download.release();
  await sync;
});

test('is missing after a failed download', async () => {
  await syncFile(FIRST_EDITION, () => null);

  expect(await renderCachedFile()).toMatchObject({ status: 'missing' });
});

test("follows the app's directory when an update moves it", async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));
  context.device.services.fileStore.getFileUri = async name =>
    `file:///moved/${name}`;

  await context.device.relaunch();

  expect((await renderCachedFile()).uri).toBe(
    `file:///moved/${FIRST_EDITION.sha256}`,
  );
});
