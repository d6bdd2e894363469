import { createHash } from 'node:crypto';
import { mapCollections } from '../../src/storage/collections';
import { createHeadlessDevice } from './headlessDevice';
import { startStubServer } from './stubServer';

export const TOKENS = { sessionToken: 'session-1', refreshToken: 'refresh-1' };

export const MEMBERSHIP = {
  member: { id: 'member-1', userId: 'user-1', role: 'member' },
  organization: { id: 'organization-1', name: 'Pine Valley EMS' },
};

let cursorCount = 0;

export function buildSyncReply(fields) {
  cursorCount += 1;
  return {
    json: {
      syncedAt: new Date(cursorCount).toISOString(),
      isFullSync: true,
      ...MEMBERSHIP,
      ...mapCollections(() => []),
      deletedIds: [],
      ...fields,
    },
  };
}

export const buildSyncedItem = fields => ({
  id: 'item-1',
  type: 'protocol',
  mode: 'medical',
  status: 'published',
  title: 'Seizure',
  tags: [],
  body: { sections: [] },
  doseRows: [],
  medicationLinks: [],
  steps: [],
  checklistItems: [],
  documentIds: [],
  version: 1,
  ...fields,
});

export const buildSyncedDocument = (fileText, fields) => ({
  id: 'document-1',
  title: 'Manual',
  fileName: 'manual.pdf',
  mediaType: 'application/pdf',
  sha256: createHash('sha256').update(fileText).digest('hex'),
  sizeBytes: fileText.length,
  outline: [],
  pageTexts: [fileText],
  ...fields,
});

/**
 * Gives each test of a file a stub server and a device that is signed in to it,
 * as `context.server` and `context.device`. `context.syncWith(fields)` syncs
 * with that response.
 */
export function setUpStubbedDevice() {
  const context = {
    syncWith(fields) {
      const reply = buildSyncReply(fields);
      context.server.handlers['GET /sync'] = () => reply;
      return context.device.sync();
    },
  };
  beforeEach(async () => {
    context.server = await startStubServer();
    context.server.handlers['GET /me'] = () => ({ json: MEMBERSHIP });
    context.device = await createHeadlessDevice({
      apiUrl: context.server.url,
      tokens: TOKENS,
    });
  });
  afterEach(() => context.server.stop());
  return context;
}
