import { formatSyncSummary } from './syncSummary';

const NOW = new Date(2027, 0, 4, 6, 44).getTime();
const INCOMPLETE_STATUS = {
  isReadyOffline: false,
  isSyncing: false,
  lastSyncedAt: NOW - 120_000,
  missingFileCount: 0,
};

test.each([
  [{ isReadyOffline: true }, 'Ready offline · synced 2 min ago'],
  [{ missingFileCount: 1 }, '1 file not on this phone'],
  [{ missingFileCount: 2, isSyncing: true }, 'Downloading 2 files…'],
  [{ lastSyncedAt: null, isSyncing: true }, 'Downloading your library…'],
  [{ lastSyncedAt: null }, 'Not synced yet'],
  [{}, 'Sync needed · last synced 2 min ago'],
])('summarizes %j as %p', (fields, expected) => {
  expect(formatSyncSummary({ ...INCOMPLETE_STATUS, ...fields }, NOW)).toBe(
    expected,
  );
});
