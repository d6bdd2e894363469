import { addPin, selectPins } from '../../src/redux/pinThunks';
import { selectCachedFileHashes } from '../../src/redux/slices/filesSlice';
import { selectContentItems } from '../../src/redux/slices/librarySlice';
import { selectSyncStatus } from '../../src/redux/slices/syncSlice';
import { addMember, createOrganization } from '../support/accounts';
import {
  buildHospital,
  buildMedication,
  buildProtocol,
} from '../support/builders';
import { buildPdfFile, changeDocument } from '../support/documentWrites';
import {
  createHeadlessDevice,
  createSyncedDevice,
} from '../support/headlessDevice';
import { uploadPdf } from '../support/pdfs';
import { expectDeviceToMatchServer } from '../support/syncAssertions';

// More than any sync in this file makes.
const MAX_WRITE_COUNT = 16;
const OLD_TITLES = ['Midazolam', 'Seizure'];
const NEW_TITLES = ['Midazolam 2', 'Stroke'];

const getTitles = device =>
  device
    .select(selectContentItems)
    .map(item => item.title)
    .sort();

async function createLibrary() {
  const organization = await createOrganization();
  const { admin } = organization;
  await admin.sendRequest('POST', '/hospitals', buildHospital());
  return {
    admin,
    member: await addMember(organization),
    medication: await admin.sendRequest('POST', '/content', buildMedication()),
    protocol: await admin.sendRequest('POST', '/content', buildProtocol()),
    document: await uploadPdf(admin, { pageTexts: ['Needle decompression'] }),
  };
}

/** An edit, a deletion, a new item and a replaced PDF: OLD_TITLES to NEW_TITLES. */
async function changeLibrary({ admin, medication, protocol, document }) {
  await admin.sendRequest('PUT', `/content/${medication.id}`, {
    ...medication,
    title: 'Midazolam 2',
  });
  await admin.sendRequest('DELETE', `/content/${protocol.id}`);
  await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ title: 'Stroke' }),
  );
  const { api } = (await createHeadlessDevice(admin)).getDependencies();
  await changeDocument(api, document.id, {
    file: await buildPdfFile('Finger thoracostomy'),
  });
}

/** Syncs, killing the app before write number `writeIndex`, and relaunches it. */
async function syncUntilKilled(device, writeIndex) {
  let writeCount = 0;
  device.setFaults({ shouldKill: () => writeCount++ === writeIndex });
  await device.sync();
  const wasKilled = device.isKilled();
  device.setFaults();
  await device.relaunch();
  return wasKilled;
}

async function hasIntactFile(device, documentId) {
  const sha256 = device.select(selectCachedFileHashes)[documentId];
  return (
    Boolean(sha256) &&
    (await device.services.fileStore.hashFile(sha256)) === sha256
  );
}

describe('a sync that is interrupted', () => {
  let library;
  // Each has synced the old library, and is used by one test.
  const outdatedDevices = [];

  beforeAll(async () => {
    library = await createLibrary();
    while (outdatedDevices.length < MAX_WRITE_COUNT + 3) {
      outdatedDevices.push(await createSyncedDevice(library.member));
    }
    await changeLibrary(library);
  });

  async function checkKillAtEachWrite(getDevice, expectUsable) {
    let wasKilled = true;
    let writeIndex = 0;
    for (; wasKilled && writeIndex < MAX_WRITE_COUNT; writeIndex += 1) {
      const device = await getDevice();
      wasKilled = await syncUntilKilled(device, writeIndex);
      await expectUsable(device);
      await device.sync();
      await expectDeviceToMatchServer(device);
    }
    expect(writeIndex).toBeGreaterThan(4);
    expect(wasKilled).toBe(false);
  }

  test('a kill at each write leaves the old or the new library, and the next sync completes it', () =>
    checkKillAtEachWrite(
      () => outdatedDevices.pop(),
      async device => {
        expect([OLD_TITLES, NEW_TITLES]).toContainEqual(getTitles(device));
        expect(await hasIntactFile(device, library.document.id)).toBe(true);
      },
    ));

  test('a kill at each write of the first sync leaves nothing or everything', () =>
    checkKillAtEachWrite(
      () => createHeadlessDevice(library.member),
      device => expect([[], NEW_TITLES]).toContainEqual(getTitles(device)),
    ));

  test('a full disk keeps the old library and says why', async () => {
    const device = outdatedDevices.pop();
    device.setFaults({ shouldFailWrite: () => true });

    await device.sync();

    expect(getTitles(device)).toEqual(OLD_TITLES);
    expect(device.select(selectSyncStatus).error).toEqual({
      code: 'storage_failed',
    });
  });

  test('a disk too full for a PDF keeps the previous PDF beside the new records', async () => {
    const device = outdatedDevices.pop();
    device.setFaults({
      shouldFailWrite: name => name === 'fileStore.downloadFile',
    });

    await device.sync();

    expect(getTitles(device)).toEqual(NEW_TITLES);
    expect(await hasIntactFile(device, library.document.id)).toBe(true);
    expect(device.select(selectSyncStatus)).toMatchObject({
      isReadyOffline: false,
      error: { code: 'download_failed' },
    });
  });

  test('freeing the disk lets the next sync finish, with a pin made meanwhile', async () => {
    const device = outdatedDevices.pop();
    device.setFaults({ shouldFailWrite: () => true });
    await device.dispatch(
      addPin({ mode: 'medical', targetType: 'tool', targetId: 'gcs' }),
    );
    await device.sync();

    device.setFaults();
    await device.sync();

    await expectDeviceToMatchServer(device);
    expect(device.select(selectPins)).toHaveLength(1);
  });
});

describe('corruption', () => {
  let library;
  let device;

  beforeAll(async () => {
    library = await createLibrary();
  });

  beforeEach(async () => {
    device = await createSyncedDevice(library.member);
  });

  async function overwriteValue(keySuffix, text) {
    const { keyValueStore } = device.services;
    const key = (await keyValueStore.getAllKeys()).find(other =>
      other.endsWith(keySuffix),
    );
    expect(key).toBeDefined();
    await keyValueStore.setMany({ [key]: text });
  }

  async function expectRepairAfterRelaunch(readableTitles) {
    await device.relaunch();
    expect(getTitles(device)).toEqual(readableTitles);

    await device.sync();
    await device.relaunch();
    await expectDeviceToMatchServer(device);
  }

  test.each(['{"id":"', 'null', '{"title":7}', '#9'])(
    'a record stored as %s hides only itself, until the next sync',
    async text => {
      await overwriteValue(library.medication.id, text);

      await expectRepairAfterRelaunch(['Seizure']);
    },
  );

  test.each([':ids:content', ':checkpoint', ':session', ':slice:files'])(
    'a corrupt %s value hides nothing',
    async keySuffix => {
      await overwriteValue(keySuffix, '{"');

      await expectRepairAfterRelaunch(OLD_TITLES);
    },
  );

  test('a lost search database is rebuilt', async () => {
    await device.services.searchDatabase.reset();

    await expectRepairAfterRelaunch(OLD_TITLES);
  });

  test('a corrupt search database is rebuilt', async () => {
    device.controls.failCalls('searchDatabase.execute', {
      error: new Error('database disk image is malformed'),
    });

    await expectRepairAfterRelaunch(OLD_TITLES);
    expect(
      device.controls.getCalls('searchDatabase.reset').length,
    ).toBeGreaterThan(0);
  });

  test('a corrupt PDF is downloaded again', async () => {
    await device.controls.writeFile(library.document.sha256, new Uint8Array(9));

    await expectRepairAfterRelaunch(OLD_TITLES);
  });

  test('a deleted PDF is downloaded again', async () => {
    await device.services.fileStore.clear();

    await expectRepairAfterRelaunch(OLD_TITLES);
  });
});

describe('a wrong device clock', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each(['2001-01-01', '2099-01-01'])(
    'set to %s loses no change',
    async date => {
      const organization = await createOrganization();
      const member = await addMember(organization);
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));
      const device = await createSyncedDevice(member);
      await organization.admin.sendRequest('POST', '/content', buildProtocol());

      await device.sync();

      expect(getTitles(device)).toEqual(['Seizure']);
    },
  );
});
