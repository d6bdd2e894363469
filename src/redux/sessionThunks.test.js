import { buildErrorReply } from '../../tests/support/stubServer';
import {
  buildSyncedDocument,
  buildSyncedItem,
  MEMBERSHIP,
  setUpStubbedDevice,
  TOKENS,
} from '../../tests/support/stubSync';
import { addPin, selectPins } from './pinThunks';
import { completeSignIn, signOut } from './sessionThunks';
import { selectContentItems } from './slices/librarySlice';
import { selectMode, setMode } from './slices/preferencesSlice';
import { selectSessionStatus, selectWasRemoved } from './slices/sessionSlice';

const ITEM = buildSyncedItem();
const EMPTY_STORES = {
  hasRecords: false,
  files: [],
  indexedIds: [],
  key: null,
};

const context = setUpStubbedDevice();
let device;
let handlers;

async function readStores() {
  const { fileStore, secureStore } = device.services;
  const storedTexts = await device.readStoredTexts();
  return {
    hasRecords: Object.keys(storedTexts).some(key => key.includes(':record:')),
    files: await fileStore.listFiles(),
    indexedIds: await device.readIndexedIds(),
    key: await secureStore.getSecret('doorCodeKey'),
  };
}

function syncWithRefusal(status, code) {
  handlers['GET /sync'] = () => buildErrorReply(status, code);
  handlers['POST /auth/refresh'] = handlers['GET /sync'];
  return device.sync();
}

beforeEach(async () => {
  device = context.device;
  handlers = context.server.handlers;
  handlers['GET /documents/document-1/file'] = () => ({ body: 'PDF' });
  await context.syncWith({
    content: [ITEM],
    documents: [buildSyncedDocument('PDF')],
  });
});

describe('launch', () => {
  test('opens the library with no request', async () => {
    device.setFaults({ isOffline: true });

    await device.relaunch();

    expect(device.select(selectContentItems)).toEqual([ITEM]);
  });

  test('restores a persisted slice', async () => {
    device.dispatch(setMode('operations'));

    await device.relaunch();

    expect(device.select(selectMode)).toBe('operations');
  });

  test('stays signed in when the keychain fails', async () => {
    device.controls.failCalls('secureStore.getSecret', { count: Infinity });

    await device.relaunch();
    await device.sync();

    expect(device.select(selectContentItems)).toEqual([ITEM]);
  });

  test('clears the keychain of a previous installation', async () => {
    await device.services.keyValueStore.clear();

    await device.relaunch();

    expect(await device.services.secureStore.getSecret('tokens')).toBeNull();
  });
});

test.each([200, 401, 403, 511])(
  'a Wi-Fi portal that answers %i neither wipes nor signs out',
  async status => {
    handlers['GET /sync'] = () => ({ status, body: '<html>Log in</html>' });

    await device.sync();
    await device.relaunch();

    expect(device.select(selectContentItems)).toEqual([ITEM]);
  },
);

describe('sign-out', () => {
  test('wipes every store, offline too', async () => {
    device.setFaults({ isOffline: true });

    await device.dispatch(signOut());

    expect(await readStores()).toEqual(EMPTY_STORES);
    expect(await device.services.secureStore.getSecret('tokens')).toBeNull();
  });

  test('revokes the refresh token', async () => {
    await device.dispatch(signOut());

    const [request] = context.server.getRequests('POST /auth/logout');

    expect(JSON.parse(request.body).refreshToken).toBe(TOKENS.refreshToken);
  });

  test('wipes the other stores when one fails', async () => {
    device.controls.failCalls('keyValueStore.clear');

    await device.dispatch(signOut());

    expect(await readStores()).toEqual({ ...EMPTY_STORES, hasRecords: true });
  });

  test('the next launch finishes a wipe that failed', async () => {
    device.controls.failCalls('keyValueStore.clear');
    await device.dispatch(signOut());

    await device.relaunch();

    expect(await readStores()).toEqual(EMPTY_STORES);
  });
});

describe('removal', () => {
  test('wipes every store', async () => {
    await syncWithRefusal(403, 'member_removed');

    expect(await readStores()).toEqual(EMPTY_STORES);
  });

  test('leads to Join with the reason, after a relaunch too', async () => {
    await syncWithRefusal(403, 'member_removed');

    await device.relaunch();

    expect(device.select(selectSessionStatus)).toBe('needsOrganization');
    expect(device.select(selectWasRemoved)).toBe(true);
  });

  test('membership_not_found leads to Join', async () => {
    await syncWithRefusal(404, 'membership_not_found');

    expect(device.select(selectSessionStatus)).toBe('needsOrganization');
  });
});

describe('a forced return to sign-in', () => {
  beforeEach(async () => {
    await device.dispatch(
      addPin({ mode: 'medical', targetType: 'tool', targetId: 'gcs' }),
    );
    await syncWithRefusal(401, 'token_invalid');
    await device.relaunch();
  });

  test('hides the cache', () => {
    expect(device.select(selectSessionStatus)).toBe('signedOut');
    expect(device.select(selectContentItems)).toEqual([]);
  });

  test('restores the cache and the outbox for the same user', async () => {
    await device.dispatch(completeSignIn(TOKENS));

    expect(device.select(selectContentItems)).toEqual([ITEM]);
    expect(device.select(selectPins)).toHaveLength(1);
  });

  test('wipes the cache for a different user', async () => {
    const member = { ...MEMBERSHIP.member, userId: 'user-2' };
    handlers['GET /me'] = () => ({ json: { ...MEMBERSHIP, member } });

    await device.dispatch(completeSignIn(TOKENS));

    expect(await readStores()).toEqual(EMPTY_STORES);
  });
});

test("a sign-in that fails keeps the current user's tokens", async () => {
  delete handlers['GET /me'];
  const otherTokens = { sessionToken: 'other', refreshToken: 'other' };

  await device.dispatch(completeSignIn(otherTokens)).catch(() => {});

  expect(await device.getDependencies().tokenStore.getTokens()).toEqual(TOKENS);
});
