import { screen } from '@testing-library/react-native';
import {
  addMember,
  buildProtocol,
  createOrganization,
  renderApp,
} from '../support';
import { fillField, pressButton } from '../support/interactions';

const CONFLICT_MESSAGE = 'Item changed by someone else – reload';

/** Both admins start from version 1, and the one without a device saves first. */
async function saveSecond() {
  const organization = await createOrganization();
  const { admin } = organization;
  const protocol = await admin.sendRequest('POST', '/content', buildProtocol());
  const device = await renderApp({
    account: await addMember(organization, { role: 'admin' }),
  });
  await device.navigate('ContentEditor', { id: protocol.id });
  await fillField('Title', 'Second title');

  await admin.sendRequest('PUT', `/content/${protocol.id}`, {
    ...protocol,
    title: 'First title',
  });
  await device.sync();
  await pressButton('Save');
  await pressButton('Publish');
  await screen.findByText(CONFLICT_MESSAGE);
  return () => admin.sendRequest('GET', `/content/${protocol.id}`);
}

test('the second save is rejected with the reload message and keeps its edits', async () => {
  const fetchProtocol = await saveSecond();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second title');
  expect(await fetchProtocol()).toMatchObject({
    title: 'First title',
    version: 2,
  });
});

test('after Reload the second admin edits the latest version', async () => {
  const fetchProtocol = await saveSecond();

  await pressButton('Reload');
  await screen.findByDisplayValue('First title');
  await fillField('Title', 'Merged title');
  await pressButton('Save');
  await pressButton('Publish');
  await screen.findByRole('tab', { name: 'Home' });

  expect(await fetchProtocol()).toMatchObject({
    title: 'Merged title',
    version: 3,
  });
});
