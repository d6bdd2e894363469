import { screen } from '@testing-library/react-native';
import {
  addMember,
  buildMedication,
  buildProtocol,
  createOrganization,
  renderApp,
} from '../support';
import { pressButton } from '../support/interactions';

const RECOVERY_TITLE = 'This screen could not open';

let mockIsFailing;

jest.mock('../../src/components/markdown/Markdown', () => {
  const { Markdown } = jest.requireActual(
    '../../src/components/markdown/Markdown',
  );
  return {
    Markdown: props => {
      if (mockIsFailing) {
        throw new Error('Injected render error');
      }
      return <Markdown {...props} />;
    },
  };
});

async function openFailingProtocol() {
  const organization = await createOrganization();
  const createItem = item =>
    organization.admin.sendRequest('POST', '/content', item);
  const medication = await createItem(buildMedication());
  const protocol = await createItem(buildProtocol());
  const device = await renderApp({ account: await addMember(organization) });
  await device.navigate('ContentDetail', { id: protocol.id });
  await screen.findByText(RECOVERY_TITLE);
  return { device, medication };
}

beforeEach(() => {
  mockIsFailing = true;
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error in one screen leaves the others usable', async () => {
  const { device, medication } = await openFailingProtocol();

  await pressButton('Back');
  await device.navigate('ContentDetail', { id: medication.id });

  expect(await screen.findByText('0.2 mg/kg')).toBeOnTheScreen();
});

test('Try again renders the screen once the cause is gone', async () => {
  await openFailingProtocol();
  mockIsFailing = false;

  await pressButton('Try again');

  expect(await screen.findByText('Protect the airway.')).toBeOnTheScreen();
});
