import { revealDoorCodes } from '../../src/redux/doorCodeThunks';
import {
  acknowledgeChange,
  addPin,
  removePin,
  selectPins,
} from '../../src/redux/pinThunks';
import {
  selectAcknowledgements,
  selectContentItems,
  selectDocuments,
  selectHospitals,
} from '../../src/redux/slices/librarySlice';
import { selectOutboxEntries } from '../../src/redux/slices/outboxSlice';
import { addMember, createOrganization, signIn } from '../support/accounts';
import {
  buildChecklist,
  buildContentItem,
  buildHospital,
  buildMedication,
  buildProcedure,
  buildProtocol,
} from '../support/builders';
import { changeDocument } from '../support/documentWrites';
import { createSyncedDevice } from '../support/headlessDevice';
import { uploadPdf } from '../support/pdfs';

let organization;
let admin;
let member;
let device;

beforeEach(async () => {
  organization = await createOrganization();
  admin = organization.admin;
  member = await addMember(organization);
  device = await createSyncedDevice(member);
});

/** Syncs, then relaunches offline and returns what `selector` finds. */
async function readOffline(selector) {
  await device.sync();
  device.setFaults({ isOffline: true });
  await device.relaunch();
  device.setFaults();
  return device.select(selector);
}

const readTitlesOffline = async selector =>
  (await readOffline(selector)).map(record => record.title ?? record.name);

test.each([
  ['protocol', buildProtocol()],
  ['medication', buildMedication()],
  ['procedure', buildProcedure()],
  ['checklist', buildChecklist()],
  ['equipment guide', buildContentItem('equipment')],
  ['SOP', buildContentItem('sop', { mode: 'operations' })],
])(
  "a member's offline cache follows one %s through create, edit, unpublish, republish and delete",
  async (_, fields) => {
    let item = await admin.sendRequest('POST', '/content', {
      ...fields,
      title: 'First',
    });
    const updateItem = async changes => {
      item = await admin.sendRequest('PUT', `/content/${item.id}`, {
        ...item,
        ...changes,
      });
    };
    expect(await readOffline(selectContentItems)).toMatchObject([
      { ...fields, title: 'First' },
    ]);

    await updateItem({ title: 'Second' });
    expect(await readTitlesOffline(selectContentItems)).toEqual(['Second']);

    await updateItem({ status: 'draft' });
    expect(await readTitlesOffline(selectContentItems)).toEqual([]);

    await updateItem({ status: 'published' });
    expect(await readTitlesOffline(selectContentItems)).toEqual(['Second']);

    await admin.sendRequest('DELETE', `/content/${item.id}`);
    expect(await readTitlesOffline(selectContentItems)).toEqual([]);
  },
);

test("a member's offline cache follows a PDF through create, edit, unpublish, republish and delete", async () => {
  const { api } = (await createSyncedDevice(admin)).getDependencies();
  const document = await uploadPdf(admin, {
    pageTexts: ['Airway'],
    title: 'First',
  });
  const updateFields = changes => changeDocument(api, document.id, changes);
  const readPdfsOffline = async () => ({
    titles: await readTitlesOffline(selectDocuments),
    files: await device.services.fileStore.listFiles(),
  });
  const files = [document.sha256];
  expect(await readPdfsOffline()).toEqual({ titles: ['First'], files });

  await updateFields({ title: 'Second' });
  expect(await readPdfsOffline()).toEqual({ titles: ['Second'], files });

  await updateFields({ status: 'draft' });
  expect(await readPdfsOffline()).toEqual({ titles: [], files: [] });

  await updateFields({ status: 'published' });
  expect(await readPdfsOffline()).toEqual({ titles: ['Second'], files });

  await admin.sendRequest('DELETE', `/documents/${document.id}`);
  expect(await readPdfsOffline()).toEqual({ titles: [], files: [] });
});

test("a member's offline cache follows a hospital through create, edit and delete", async () => {
  const hospital = await admin.sendRequest(
    'POST',
    '/hospitals',
    buildHospital({ name: 'First' }),
  );
  const path = `/hospitals/${hospital.id}`;
  expect(await readTitlesOffline(selectHospitals)).toEqual(['First']);

  await admin.sendRequest('PUT', path, { ...hospital, name: 'Second' });
  expect(await readTitlesOffline(selectHospitals)).toEqual(['Second']);

  await admin.sendRequest('DELETE', path);
  expect(await readTitlesOffline(selectHospitals)).toEqual([]);
});

test('a demoted admin keeps no draft in any store', async () => {
  const path = `/members/${member.memberId}`;
  await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ status: 'draft', title: 'Unreleased' }),
  );
  await admin.sendRequest('PUT', path, { role: 'admin' });
  expect(await readTitlesOffline(selectContentItems)).toEqual(['Unreleased']);

  await admin.sendRequest('PUT', path, { role: 'member' });
  await device.sync();

  expect(JSON.stringify(await device.readStoredTexts())).not.toContain(
    'Unreleased',
  );
  expect(await device.readIndexedIds()).toEqual([]);
});

describe('a door code', () => {
  // Letters past "f", so that no id or ciphertext contains it by chance.
  const DOOR_CODES = [{ label: 'Ambulance bay', code: '0042#zq' }];
  let hospital;

  beforeEach(async () => {
    hospital = await admin.sendRequest(
      'POST',
      '/hospitals',
      buildHospital({ doorCodes: DOOR_CODES }),
    );
    await readOffline(selectHospitals);
  });

  test('is revealed unchanged after a relaunch offline', async () => {
    expect(await device.dispatch(revealDoorCodes(hospital.id))).toEqual(
      DOOR_CODES,
    );
  });

  test('is in no write to any store, and not in Redux', () => {
    const writes = [
      'keyValueStore.setMany',
      'secureStore.setSecret',
      'searchDatabase.execute',
      'searchDatabase.executeBatch',
    ].map(device.controls.getCalls);

    const plainText = JSON.stringify([writes, device.select(state => state)]);

    expect(plainText).toContain('Cedar Regional');
    expect(plainText).not.toContain('zq');
  });
});

describe('the outbox', () => {
  const PIN = { mode: 'medical', targetType: 'tool', targetId: 'gcs' };

  async function pinOffline(targetDevice) {
    targetDevice.setFaults({ isOffline: true });
    await targetDevice.dispatch(addPin(PIN));
    await targetDevice.relaunch();
    targetDevice.setFaults();
  }

  test("a pin made offline reaches the user's other device", async () => {
    await pinOffline(device);
    await device.sync();

    const otherDevice = await createSyncedDevice(await signIn(member));

    expect(otherDevice.select(selectPins)).toMatchObject([PIN]);
  });

  test('a target pinned on two offline devices is unpinned from either', async () => {
    const otherDevice = await createSyncedDevice(await signIn(member));
    await pinOffline(device);
    await pinOffline(otherDevice);
    await device.sync();
    await otherDevice.sync();

    await device.dispatch(removePin(device.select(selectPins)[0].id));
    await device.sync();
    await otherDevice.sync();

    expect(otherDevice.select(selectPins)).toEqual([]);
  });

  test('an acknowledgement whose reply is lost is recorded once', async () => {
    const publication = { requiresAcknowledgement: true };
    const item = await admin.sendRequest(
      'POST',
      '/content',
      buildProtocol({ publication }),
    );
    const change = { contentItemId: item.id, version: item.version };
    device.setFaults({ shouldLoseReply: () => true });
    await device.dispatch(acknowledgeChange(change));
    await device.sync();

    device.setFaults();
    await device.sync();

    expect(device.select(selectOutboxEntries)).toEqual([]);
    expect(device.select(selectAcknowledgements)).toMatchObject([change]);
  });
});
