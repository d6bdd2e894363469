import { buildErrorReply, holdReply } from '../../tests/support/stubServer';
import {
  buildSyncedDocument,
  buildSyncedItem,
  buildSyncReply,
  MEMBERSHIP,
  setUpStubbedDevice,
  TOKENS,
} from '../../tests/support/stubSync';
import { repairCachedFile } from './fileThunks';
import { signOut } from './sessionThunks';
import { selectCachedFileHashes } from './slices/filesSlice';
import { selectContentItems } from './slices/librarySlice';
import { selectSyncStatus } from './slices/syncSlice';
import { syncRecords } from './syncThunks';

const FILE_ROUTE = 'GET /documents/document-1/file';
const FIRST_EDITION = buildSyncedDocument('first');
const SECOND_EDITION = buildSyncedDocument('second');

const context = setUpStubbedDevice();

const listFiles = () => context.device.services.fileStore.listFiles();

function syncFile(document, handler) {
  context.server.handlers[FILE_ROUTE] = handler;
  return context.syncWith({ documents: [document] });
}

test('is ready offline once every file is verified', async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));

  expect(context.device.select(selectSyncStatus).isReadyOffline).toBe(true);
});

test.each([
  ['a portal page', { body: '<html>' }],
  ['a 404', buildErrorReply(404, 'not_found')],
  ['a dropped connection', null],
])('keeps no file after %s, and counts it as missing', async (_, reply) => {
  await syncFile(FIRST_EDITION, () => reply);

  expect(await listFiles()).toEqual([]);
  expect(context.device.select(selectSyncStatus)).toMatchObject({
    isReadyOffline: false,
    missingFileCount: 1,
  });
});

test('retries a failed download at the next sync', async () => {
  await syncFile(FIRST_EDITION, () => null);
  context.server.handlers[FILE_ROUTE] = () => ({ body: 'first' });

  await context.syncWith({ isFullSync: false });

  expect(await listFiles()).toEqual([FIRST_EDITION.sha256]);
});

test('refreshes a token that expires before a download', async () => {
  const { handlers } = context.server;
  const requireNewToken = reply => request =>
    request.headers.authorization === 'Bearer new'
      ? reply
      : buildErrorReply(401, 'token_invalid');
  handlers['GET /me'] = requireNewToken({ json: MEMBERSHIP });
  handlers['POST /auth/refresh'] = () => ({
    json: { ...TOKENS, sessionToken: 'new' },
  });

  await syncFile(FIRST_EDITION, requireNewToken({ body: 'first' }));

  expect(await listFiles()).toEqual([FIRST_EDITION.sha256]);
});

test('keeps the previous file until its replacement is verified', async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));

  await syncFile(SECOND_EDITION, () => ({ body: 'sec' }));
  await context.device.relaunch();

  expect(context.device.select(selectCachedFileHashes)).toEqual({
    'document-1': FIRST_EDITION.sha256,
  });
});

test('removes the previous file once its replacement is verified', async () => {
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));

  await syncFile(SECOND_EDITION, () => ({ body: 'second' }));

  expect(await listFiles()).toEqual([SECOND_EDITION.sha256]);
});

test('downloads a file again when a viewer reports it corrupt', async () => {
  const { device } = context;
  await syncFile(FIRST_EDITION, () => ({ body: 'first' }));
  await device.controls.writeFile(FIRST_EDITION.sha256, new Uint8Array(3));

  await device.dispatch(repairCachedFile('document-1'));

  expect(await device.services.fileStore.hashFile(FIRST_EDITION.sha256)).toBe(
    FIRST_EDITION.sha256,
  );
});

test('a slow download does not delay a change to a record', async () => {
  const { device, server } = context;
  const download = holdReply({ body: 'first' });
  const firstSync = syncFile(FIRST_EDITION, download.handler);
  await download.started;
  server.handlers['GET /sync'] = () =>
    buildSyncReply({ isFullSync: false, content: [buildSyncedItem()] });

  await device.dispatch(syncRecords());

  expect(device.select(selectContentItems)).toHaveLength(1);
  download.release();
  await firstSync;
});

test('discards a download that finishes after a wipe', async () => {
  const { device } = context;
  const download = holdReply({ status: 200 });
  // Like a native download that was too far along to be canceled.
  device.services.fileStore.downloadFile = async ({ fileName }) => {
    const result = await download.handler();
    await device.controls.writeFile(fileName, Buffer.from('first'));
    return result;
  };
  const sync = context.syncWith({ documents: [FIRST_EDITION] });
  await download.started;

  await device.dispatch(signOut());
  download.release();
  await sync;

  expect(await listFiles()).toEqual([]);
});
