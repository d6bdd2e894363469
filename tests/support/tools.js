import { screen, within } from '@testing-library/react-native';
import { createOrganization } from './accounts';
import { renderApp } from './device';
import { pressButton } from './interactions';

/** Launches the app and opens a tool by its tile on the Tools tab. */
export async function openToolFromTab(title) {
  const { admin } = await createOrganization();
  const device = await renderApp({ account: admin });
  await device.navigate('Tabs', { screen: 'Tools' });
  await pressButton(new RegExp(`^${title}`));
  return device;
}

/** Queries within the result card, which is there only for valid input. */
export const getResultCard = () => within(screen.getByLabelText('Result'));

export async function setFourYearOld() {
  await pressButton('Set patient');
  await pressButton('4 years, 16 kg');
}
