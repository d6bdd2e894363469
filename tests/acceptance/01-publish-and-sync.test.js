import { screen } from '@testing-library/react-native';
import { addMember, createOrganization, renderApp } from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';

async function startNewItem(device, typeLabel) {
  await device.navigate('AdminHub');
  await pressButton(/^New item/);
  await pressButton(typeLabel);
}

async function publishItem() {
  await pressControl('switch', 'Published');
  await pressButton('Save');
  await pressButton('Publish');
  await screen.findByText(/Version 1/);
}

test('a member gets a published protocol whose chip opens its medication', async () => {
  const organization = await createOrganization();
  const adminDevice = await renderApp({ account: organization.admin });

  await startNewItem(adminDevice, 'Medication');
  await fillField('Name', 'Midazolam');
  await fillField('Class', 'Benzodiazepine');
  await pressButton('Add dose');
  await pressControl('radio', 'Pediatric');
  await fillField('Route', 'IM');
  await fillField('Dose', '0.2');
  await fillField('Max dose', '10');
  await fillField('Concentration', '5');
  await pressButton('Done');
  await screen.findByRole('button', { name: /^Edit dose/ });
  await publishItem();

  await adminDevice.launchApp();
  await startNewItem(adminDevice, 'Protocol');
  await fillField('Title', 'Seizure');
  await fillField('Text', '1. Protect the airway.');
  await pressButton('Link a dose');
  await pressButton(/^Midazolam/);
  await publishItem();

  await renderApp({ account: await addMember(organization) });
  await pressControl('tab', 'Library');
  await pressButton(/^Seizure/);
  expect(await screen.findByText('0.2 mg/kg')).toBeOnTheScreen();
  await pressControl('link', 'Midazolam');

  expect(await screen.findByText(/Benzodiazepine/)).toBeOnTheScreen();
});
