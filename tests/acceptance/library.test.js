import { screen, waitFor } from '@testing-library/react-native';
import {
  addMember,
  buildMedication,
  buildProcedure,
  buildProtocol,
  createOrganization,
  renderApp,
  uploadPdf,
} from '../support';
import { pressButton, pressControl } from '../support/interactions';

let admin;
let member;
let items;

beforeAll(async () => {
  const organization = await createOrganization();
  admin = organization.admin;
  const createItem = item => admin.sendRequest('POST', '/content', item);
  const manual = await uploadPdf(admin, { pageTexts: ['Contents', 'Triage'] });
  const range = {
    documentId: manual.id,
    sha256: manual.sha256,
    firstPage: 2,
    lastPage: 2,
  };
  const medication = await createItem(buildMedication());
  items = {
    medication,
    protocol: await createItem(
      buildProtocol({
        medications: [medication],
        body: { category: 'Medical' },
      }),
    ),
    pageRange: await createItem(
      buildProtocol({
        title: 'Triage',
        body: { category: 'Trauma', sections: [], documentRanges: [range] },
      }),
    ),
    draft: await createItem(
      buildProtocol({ title: 'Heat illness', status: 'draft' }),
    ),
    procedure: await createItem(buildProcedure()),
  };
  member = await addMember(organization);
});

async function openRoute(account, routeName, params) {
  const device = await renderApp({ account });
  await device.navigate(routeName, params);
  return device;
}

const openProtocolList = account =>
  openRoute(account, 'LibraryList', { type: 'protocol', mode: 'medical' });
const openItem = item => openRoute(member, 'ContentDetail', { id: item.id });

test('a category chip filters the list', async () => {
  await openProtocolList(member);

  await pressControl('radio', 'Trauma');

  await waitFor(() => expect(screen.queryByText('Seizure')).toBeNull());
  expect(screen.getByText('Triage')).toBeOnTheScreen();
});

test('an admin’s list marks a draft', async () => {
  await openProtocolList(admin);

  expect(
    await screen.findByRole('button', { name: /^Heat illness/ }),
  ).toHaveTextContent(/Draft/);
});

test('a medication leads to the protocols that link to it', async () => {
  await openItem(items.medication);

  await pressButton(/^Seizure/);

  expect(await screen.findByText('Protect the airway.')).toBeOnTheScreen();
});

test('Next shows the following step of a procedure', async () => {
  await openItem(items.procedure);

  await pressButton('Next');

  expect(await screen.findByText('Insert the needle.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

test('a page range opens the viewer at its first page', async () => {
  await openItem(items.pageRange);

  await pressButton('Open page 2');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

test('Home lists an item that was opened', async () => {
  await openItem(items.medication);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Midazolam/ }),
  ).toBeOnTheScreen();
});
