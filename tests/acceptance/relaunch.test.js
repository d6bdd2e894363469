import { screen } from '@testing-library/react-native';
import { selectContentItems } from '../../src/redux/slices/librarySlice';
import { selectSyncStatus } from '../../src/redux/slices/syncSlice';
import {
  addMember,
  buildMedication,
  createDevice,
  createOrganization,
  renderApp,
} from '../support';

const getCachedTitles = device =>
  selectContentItems(device.getStore().getState()).map(item => item.title);

test('opens the cached library after a launch in airplane mode', async () => {
  const organization = await createOrganization();
  await organization.admin.sendRequest('POST', '/content', buildMedication());
  const device = await createDevice({ account: await addMember(organization) });

  await device.setAirplaneMode(true);
  await device.launchApp();

  expect(await screen.findByText(/^Offline – last synced/)).toBeOnTheScreen();
  expect(getCachedTitles(device)).toEqual(['Midazolam']);
});

test('receives what was published during airplane mode', async () => {
  const organization = await createOrganization();
  const device = await renderApp({ account: await addMember(organization) });
  await device.setAirplaneMode(true);
  await organization.admin.sendRequest('POST', '/content', buildMedication());

  await device.setAirplaneMode(false);
  await device.sync();

  expect(getCachedTitles(device)).toEqual(['Midazolam']);
  expect(selectSyncStatus(device.getStore().getState()).isOffline).toBe(false);
});
