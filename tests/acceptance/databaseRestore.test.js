import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  createMissingDatabase,
  dropDatabase,
} from '../../dev/scripts/database';
import { addPin, selectPins } from '../../src/redux/pinThunks';
import { selectContentItems } from '../../src/redux/slices/librarySlice';
import { addMember, createOrganization } from '../support/accounts';
import { buildMedication, buildProtocol } from '../support/builders';
import { createSyncedDevice } from '../support/headlessDevice';
import { uploadPdf } from '../support/pdfs';
import { expectDeviceToMatchServer } from '../support/syncAssertions';
import { createTestDatabase, startTestServer } from '../support/testServer';

const runCommand = promisify(execFile);

const PIN = { mode: 'medical', targetType: 'tool', targetId: 'gcs' };

const cleanupSteps = [];
let deviceAhead;
let deviceAtBackup;

async function startServer(options) {
  const server = await startTestServer(options);
  cleanupSteps.push(server.stop);
  return server;
}

async function dumpDatabase(databaseUrl) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'jumpbag-dump-'));
  cleanupSteps.push(() => fs.rmSync(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'backup.dump');
  await runCommand('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    databaseUrl,
  ]);
  return dumpPath;
}

async function restoreDatabase(dumpPath, databaseUrl) {
  await createMissingDatabase(databaseUrl);
  cleanupSteps.push(() => dropDatabase(databaseUrl));
  await runCommand('pg_restore', ['--dbname', databaseUrl, dumpPath]);
}

beforeAll(async () => {
  const database = await createTestDatabase();
  cleanupSteps.push(database.drop);
  const server = await startServer({ databaseUrl: database.url });
  const organization = await createOrganization({ apiUrl: server.url });
  const { admin } = organization;
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication(),
  );
  const medicationPath = `/content/${medication.id}`;
  const document = await uploadPdf(admin, { pageTexts: ['Airway'] });
  deviceAhead = await createSyncedDevice(await addMember(organization));
  deviceAtBackup = await createSyncedDevice(await addMember(organization));
  const dumpPath = await dumpDatabase(database.url);

  await admin.sendRequest('PUT', medicationPath, {
    ...medication,
    title: 'Lost edit',
  });
  await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ title: 'Lost item' }),
  );
  await admin.sendRequest('DELETE', `/documents/${document.id}`);
  await deviceAhead.sync();
  await server.stop();
  await deviceAhead.dispatch(addPin(PIN));
  await deviceAhead.sync();

  const restoredUrl = new URL(database.url);
  restoredUrl.pathname += '_restored';
  await restoreDatabase(dumpPath, restoredUrl.href);
  await startServer({ databaseUrl: restoredUrl.href, port: server.port });
  // It gets the same version number as the lost edit.
  await admin.sendRequest('PUT', medicationPath, {
    ...medication,
    title: 'Edit after restore',
  });
  await deviceAhead.sync();
  await deviceAtBackup.sync();
});

afterAll(async () => {
  for (const runStep of cleanupSteps.reverse()) {
    await runStep();
  }
});

test('a phone that is ahead of the backup matches the server after one sync', async () => {
  expect(deviceAhead.select(selectContentItems)).toMatchObject([
    { title: 'Edit after restore' },
  ]);
  await expectDeviceToMatchServer(deviceAhead);
});

test('a phone that is level with the backup matches the server after one sync', () =>
  expectDeviceToMatchServer(deviceAtBackup));

test('a pin made during the outage is kept', () => {
  expect(deviceAhead.select(selectPins)).toMatchObject([PIN]);
});
