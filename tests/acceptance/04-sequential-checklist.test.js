import { screen } from '@testing-library/react-native';
import {
  addMember,
  buildChecklist,
  createOrganization,
  renderApp,
} from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';

const listCheckedLabels = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);

async function openChecklist(format) {
  const organization = await createOrganization();
  const { admin } = organization;
  const checklist = await admin.sendRequest(
    'POST',
    '/content',
    buildChecklist({ format }),
  );
  const device = await renderApp({ account: await addMember(organization) });
  await device.navigate('ContentDetail', { id: checklist.id });
  return { admin, checklist, device };
}

test('a sequential checklist refuses item 3 and takes only item 1', async () => {
  await openChecklist('sequential');

  await pressControl('checkbox', 'Monitor');
  expect(await screen.findByText('Check “Oxygen” first.')).toBeOnTheScreen();
  await pressControl('checkbox', 'Suction');
  expect(listCheckedLabels()).toEqual([]);

  await pressControl('checkbox', 'Oxygen');
  expect(listCheckedLabels()).toEqual(['Oxygen']);
});

test('a run keeps its checks and items across an edit and a relaunch', async () => {
  const { admin, checklist, device } = await openChecklist('sequential');
  await pressControl('checkbox', 'Oxygen');
  await admin.sendRequest('PUT', `/content/${checklist.id}`, {
    ...checklist,
    checklistItems: checklist.checklistItems.slice(0, 1),
  });
  await device.sync();

  await device.launchApp();
  await device.navigate('ContentDetail', { id: checklist.id });

  expect(await screen.findByText(/This run keeps version 1/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a completed run is shared with its problem note', async () => {
  const { device } = await openChecklist('standard');
  await pressControl('checkbox', 'Monitor');
  await pressControl('checkbox', 'Oxygen');
  await pressButton('Report problem: Suction');
  await fillField('What is wrong?', 'Cracked lid');
  await pressButton('Mark as a problem');
  await pressButton('Complete');

  await pressButton('Share');

  expect(device.controls.getCalls('linking.shareText')).toEqual([
    [expect.stringContaining('PROBLEM: Suction – Cracked lid')],
  ]);
});

test('a reference checklist has no checkboxes', async () => {
  await openChecklist('reference');

  expect(await screen.findByText('Oxygen')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
