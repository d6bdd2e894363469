import { fetchMembership, revokeTokens } from '../api/session';
import { EMPTY_LIBRARY, readLibrary } from '../storage/libraryCache';
import {
  isSameMembership,
  readSession,
  writeSession,
} from '../storage/storedSession';
import { wipeDevice } from '../storage/wipeDevice';
import { matchFilesToDocuments } from '../sync/cachedFiles';
import { createSyncScope } from '../sync/syncScope';
import { libraryClosed, libraryOpened } from './actions';
import { readDeviceState, saveDeviceState } from './deviceState';
import { selectSessionStatus } from './slices/sessionSlice';

const ignoreError = () => {};

/** Makes a thunk wait for earlier changes of session, so that none interleave. */
const queueSessionChange = thunk => (dispatch, getState, dependencies) => {
  const { runtime } = dependencies;
  const result = runtime.sessionQueue.then(() =>
    thunk(dispatch, getState, dependencies),
  );
  runtime.sessionQueue = result.then(ignoreError, ignoreError);
  return result;
};

const openLibrary =
  ({ member, organization }) =>
  async (dispatch, getState, { services, runtime }) => {
    const { keyValueStore, fileStore } = services;
    // An unreadable store must not block the launch: a full sync refills it.
    const [library, deviceState, fileNames] = await Promise.all([
      readLibrary(keyValueStore, organization.id).catch(() => EMPTY_LIBRARY),
      readDeviceState(keyValueStore, organization.id).catch(() => ({})),
      fileStore.listFiles().catch(() => null),
    ]);
    if (fileNames) {
      deviceState.files = {
        hashesByDocumentId: matchFilesToDocuments(
          Object.values(library.records.documents),
          fileNames,
          deviceState.files?.hashesByDocumentId ?? {},
        ),
      };
    }
    runtime.scope = createSyncScope(organization.id);
    dispatch(libraryOpened({ member, organization, ...library, deviceState }));
    runtime.scope.savedSlices = { ...getState() };
  };

const closeSyncScope =
  () =>
  async (dispatch, getState, { runtime }) => {
    await dispatch(saveDeviceState());
    const { scope } = runtime;
    runtime.scope = null;
    await scope?.close();
  };

/** Opens the membership's library, and wipes a cache that is someone else's. */
const enterOrganization =
  ({ member, organization }, tokens) =>
  async (dispatch, getState, dependencies) => {
    const { services, tokenStore } = dependencies;
    const session = { status: 'ready', member, organization };
    const previousSession = await readSession(services.keyValueStore);
    await dispatch(closeSyncScope());
    if (!isSameMembership(previousSession, session)) {
      await wipeDevice(dependencies, { keepsTokens: !tokens });
    }
    // Both writes are repeated later: by a refresh, and by each sync.
    if (tokens) {
      await tokenStore.saveTokens(tokens).catch(ignoreError);
    }
    await writeSession(services.keyValueStore, session).catch(ignoreError);
    await dispatch(openLibrary(session));
  };

/** Wipes the device. A user who has `tokens` or keeps theirs goes to Join. */
const wipeAndClose =
  ({ status, wasRemoved = false, tokens }) =>
  async (dispatch, getState, dependencies) => {
    const { services, tokenStore } = dependencies;
    const isSignedOut = status === 'signedOut';
    await dispatch(closeSyncScope());
    await wipeDevice(dependencies, { keepsTokens: !isSignedOut && !tokens });
    if (tokens) {
      await tokenStore.saveTokens(tokens).catch(ignoreError);
    }
    await writeSession(
      services.keyValueStore,
      isSignedOut ? null : { status, wasRemoved },
    ).catch(ignoreError);
    dispatch(libraryClosed({ status, wasRemoved }));
  };

/** Leaves the cache on the device, hidden until the same member returns. */
const hideAndClose =
  status =>
  async (dispatch, getState, { services, tokenStore }) => {
    const { member, organization } = getState().session;
    await dispatch(closeSyncScope());
    if (status === 'signedOut') {
      await tokenStore.clearTokens().catch(ignoreError);
    }
    await writeSession(services.keyValueStore, {
      status,
      member,
      organization,
    }).catch(ignoreError);
    dispatch(libraryClosed({ status, wasRemoved: false }));
  };

/** Opens the app from the device, with no request. Only the first call acts. */
export const startApp = () =>
  queueSessionChange(async (dispatch, getState, dependencies) => {
    if (selectSessionStatus(getState()) !== 'starting') {
      return;
    }
    const session = await readSession(
      dependencies.services.keyValueStore,
    ).catch(() => ({ status: 'signedOut' }));
    if (session?.status === 'ready') {
      await dispatch(openLibrary(session));
      return;
    }
    if (!session) {
      // The iOS keychain survives an uninstall, and a wipe can be interrupted.
      await wipeDevice(dependencies);
    }
    const { status = 'signedOut', wasRemoved = false } = session ?? {};
    dispatch(libraryClosed({ status, wasRemoved }));
  });

/**
 * Takes the `{sessionToken, refreshToken}` of any sign-in and leads to Home or
 * Join. When it rejects with an ApiError, nothing has changed.
 */
export const completeSignIn = tokens =>
  queueSessionChange(async (dispatch, getState, { api }) => {
    let membership;
    try {
      membership = await fetchMembership(api, tokens);
    } catch (error) {
      const wasRemoved = error.code === 'member_removed';
      if (!wasRemoved && error.code !== 'membership_not_found') {
        throw error;
      }
      const status = 'needsOrganization';
      await dispatch(wipeAndClose({ status, wasRemoved, tokens }));
      return;
    }
    await dispatch(enterOrganization(membership, tokens));
  });

/** Takes the response of `POST /join` or `POST /organizations`. */
export const completeJoin = membership =>
  queueSessionChange(dispatch => dispatch(enterOrganization(membership)));

/** Call it after the server has ended the user's membership at their request. */
export const completeLeave = () =>
  queueSessionChange(dispatch =>
    dispatch(wipeAndClose({ status: 'needsOrganization' })),
  );

/** Works offline too; the server then keeps the refresh token until it expires. */
export const signOut =
  () =>
  async (dispatch, getState, { api, tokenStore }) => {
    const tokens = await tokenStore.getTokens().catch(ignoreError);
    await Promise.all([
      dispatch(
        queueSessionChange(() =>
          dispatch(wipeAndClose({ status: 'signedOut' })),
        ),
      ),
      tokens && revokeTokens(api, tokens).catch(ignoreError),
    ]);
  };

/** Reacts to the error codes that end a session or a membership. */
export const handleSessionError = code => (dispatch, getState) => {
  const refusedStatus = selectSessionStatus(getState());
  const isReady = refusedStatus === 'ready';
  const thunk = {
    token_invalid:
      (isReady || refusedStatus === 'needsOrganization') &&
      hideAndClose('signedOut'),
    member_removed:
      isReady &&
      wipeAndClose({ status: 'needsOrganization', wasRemoved: true }),
    membership_not_found: isReady && hideAndClose('needsOrganization'),
  }[code];
  if (thunk) {
    dispatch(
      queueSessionChange(
        // Concurrent requests fail together, and only the first one counts.
        () =>
          selectSessionStatus(getState()) === refusedStatus && dispatch(thunk),
      ),
    );
  }
};

/**
 * Returns a session token that the server has just accepted, for connections
 * that bypass the axios client. Rejects like any request.
 */
export const fetchValidSessionToken =
  () =>
  async (dispatch, getState, { api, tokenStore }) => {
    await fetchMembership(api);
    return (await tokenStore.getTokens())?.sessionToken;
  };
