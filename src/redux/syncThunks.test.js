import { buildErrorReply, holdReply } from '../../tests/support/stubServer';
import {
  buildSyncedDocument,
  buildSyncedItem,
  buildSyncReply,
  MEMBERSHIP,
  setUpStubbedDevice,
} from '../../tests/support/stubSync';
import { revealDoorCodes } from './doorCodeThunks';
import { signOut } from './sessionThunks';
import { selectContentItems, selectDocuments } from './slices/librarySlice';
import { selectOrganization } from './slices/sessionSlice';
import { selectSyncStatus } from './slices/syncSlice';

const ITEM = buildSyncedItem();
const DOOR_CODES = [{ label: 'Bay', code: '0042#' }];
const HOSPITAL = {
  id: 'hospital-1',
  name: 'Cedar Regional',
  phones: [],
  capabilities: [],
  doorCodes: DOOR_CODES,
};

const context = setUpStubbedDevice();

const getLastCursorSent = () =>
  context.server.getRequests('GET /sync').at(-1).query.since;

test("sends the server's syncedAt as the next cursor", async () => {
  await context.syncWith({ syncedAt: '2020-01-01T00:00:00.001Z' });

  await context.syncWith({ isFullSync: false });

  expect(getLastCursorSent()).toBe('2020-01-01T00:00:00.001Z');
});

test('a full sync replaces the cached records', async () => {
  const otherItem = buildSyncedItem({ id: 'item-2' });
  await context.syncWith({ content: [ITEM] });

  await context.syncWith({ content: [otherItem] });
  await context.device.relaunch();

  expect(context.device.select(selectContentItems)).toEqual([otherItem]);
});

test('an edit writes no id list and no other record', async () => {
  await context.syncWith({
    content: [ITEM, buildSyncedItem({ id: 'item-2' })],
  });

  await context.syncWith({ isFullSync: false, content: [ITEM] });

  const [batch] = context.device.controls
    .getCalls('keyValueStore.setMany')
    .at(-1);
  expect(Object.keys(batch).filter(key => /:(ids|record):/.test(key))).toEqual([
    'v1:organization-1:record:content:item-1',
  ]);
});

test('keeps page texts out of Redux', async () => {
  await context.syncWith({ documents: [buildSyncedDocument('text')] });

  const [document] = context.device.select(selectDocuments);

  expect(document).not.toHaveProperty('pageTexts');
});

test.each([
  ['no content list', { content: undefined }],
  ['an item without an id', { content: [{ title: 'Seizure' }] }],
  ['a path as a sha256', { documents: [{ id: 'a', sha256: '../tokens' }] }],
  ['no cursor', { syncedAt: null }],
])('a response with %s changes nothing', async (_, fields) => {
  await context.syncWith({ content: [ITEM] });

  await context.syncWith(fields);
  await context.device.relaunch();

  expect(context.device.select(selectContentItems)).toEqual([ITEM]);
});

test('is offline after a failed sync, with the time of the last good one', async () => {
  await context.syncWith({});
  const { lastSyncedAt } = context.device.select(selectSyncStatus);
  context.server.handlers['GET /sync'] = () => buildErrorReply(500, 'internal');

  await context.device.sync();

  expect(context.device.select(selectSyncStatus)).toMatchObject({
    isOffline: true,
    isSyncing: false,
    lastSyncedAt,
  });
});

test('triggers during a sync share one follow-up run', async () => {
  const { device, server } = context;
  const firstReply = holdReply(buildSyncReply());
  server.handlers['GET /sync'] = firstReply.handler;
  const firstSync = device.sync();
  await firstReply.started;

  const laterSyncs = [device.sync(), device.sync()];
  firstReply.release();
  await Promise.all([firstSync, ...laterSyncs]);

  expect(server.getRequests('GET /sync')).toHaveLength(2);
});

test('discards a response that arrives after a wipe', async () => {
  const { device, server } = context;
  const reply = holdReply(buildSyncReply({ content: [ITEM] }));
  server.handlers['GET /sync'] = reply.handler;
  const sync = device.sync();
  await reply.started;

  await device.dispatch(signOut());
  reply.release();
  await sync;

  expect(JSON.stringify(await device.readStoredTexts())).not.toContain(
    'Seizure',
  );
});

test('stores the records when the search index fails, and says so', async () => {
  await context.syncWith({});
  context.device.controls.failCalls('searchDatabase.executeBatch');

  await context.syncWith({ isFullSync: false, content: [ITEM] });

  expect(context.device.select(selectContentItems)).toEqual([ITEM]);
  expect(context.device.select(selectSyncStatus).error).toEqual({
    code: 'search_index_failed',
  });
});

test('switches library when the user now belongs to another organization', async () => {
  await context.syncWith({ content: [ITEM] });
  const organization = { ...MEMBERSHIP.organization, id: 'organization-2' };

  await context.syncWith({ organization });

  expect(context.device.select(selectOrganization)).toEqual(organization);
  expect(context.device.select(selectContentItems)).toEqual([]);
});

describe('door codes', () => {
  beforeEach(() => context.syncWith({ hospitals: [HOSPITAL] }));

  test('a missing key forces a full sync', async () => {
    await context.device.services.secureStore.removeSecret('doorCodeKey');

    await context.syncWith({ hospitals: [HOSPITAL] });

    expect(getLastCursorSent()).toBeUndefined();
  });

  test('a new key forces full syncs until one is stored', async () => {
    await context.device.services.secureStore.removeSecret('doorCodeKey');
    await context.syncWith({ syncedAt: null });
    await context.device.relaunch();

    await context.syncWith({ hospitals: [HOSPITAL] });

    expect(getLastCursorSent()).toBeUndefined();
  });

  test('a keychain error keeps the key', async () => {
    const { device } = context;
    device.controls.failCalls('secureStore.getSecret');

    await context.syncWith({ isFullSync: false });

    expect(await device.dispatch(revealDoorCodes(HOSPITAL.id))).toEqual(
      DOOR_CODES,
    );
  });

  test('revealing without the key rejects with a code for the user', async () => {
    const { device } = context;
    await device.services.secureStore.removeSecret('doorCodeKey');

    await expect(
      device.dispatch(revealDoorCodes(HOSPITAL.id)),
    ).rejects.toMatchObject({
      code: 'door_codes_unavailable',
    });
  });
});
