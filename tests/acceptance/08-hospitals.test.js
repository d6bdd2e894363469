import { screen } from '@testing-library/react-native';
import {
  addMember,
  buildChecklist,
  buildHospital,
  createOrganization,
  renderApp,
} from '../support';
import { pressButton, pressControl } from '../support/interactions';

const DOOR_CODE = '0042#';
const POSITION = { lat: 40, lng: -105 };
const HOSPITALS = [
  buildHospital({
    name: 'Zenith Medical',
    lat: 40.01,
    lng: -105,
    doorCodes: [{ label: 'Ambulance bay', code: DOOR_CODE }],
  }),
  buildHospital({
    name: 'Birch Falls',
    lat: 40.5,
    lng: -105,
    capabilities: ['trauma2'],
  }),
  buildHospital({ name: 'Alder Valley', lat: null, lng: null }),
];

let account;
let checklist;

const listHospitalNames = () =>
  screen
    .getAllByText(/^(Alder Valley|Birch Falls|Zenith Medical)$/)
    .map(text => text.props.children);

beforeAll(async () => {
  const organization = await createOrganization();
  for (const hospital of HOSPITALS) {
    await organization.admin.sendRequest('POST', '/hospitals', hospital);
  }
  checklist = await organization.admin.sendRequest(
    'POST',
    '/content',
    buildChecklist({ itemTexts: ['Restock linen'] }),
  );
  account = await addMember(organization);
});

async function openHospitals(locationPermission = 'denied') {
  const device = await renderApp({
    account,
    locationPermission,
    position: POSITION,
  });
  await device.navigate('Tabs', { screen: 'Hospitals' });
  await screen.findByText('Zenith Medical');
  return device;
}

async function openHospitalDetail() {
  const device = await openHospitals();
  await pressButton(/^Zenith Medical/);
  await screen.findByText('Door codes');
  return device;
}

describe('with location denied', () => {
  test('hospitals are sorted by name, with no distance', async () => {
    await openHospitals();

    expect(listHospitalNames()).toEqual([
      'Alder Valley',
      'Birch Falls',
      'Zenith Medical',
    ]);
    expect(screen.queryByText(/\bmi$/)).toBeNull();
  });

  test('a door code is masked until it is tapped', async () => {
    await openHospitalDetail();
    expect(screen.queryByText(DOOR_CODE)).toBeNull();

    await pressButton('Show Ambulance bay door code');

    expect(await screen.findByText(DOOR_CODE)).toBeOnTheScreen();
  });

  test('Directions gives the map app the location and no door code', async () => {
    const { controls } = await openHospitalDetail();
    await pressButton('Show Ambulance bay door code');
    await screen.findByText(DOOR_CODE);

    await pressButton('Directions');

    expect(controls.getCalls('linking.openDirections')).toEqual([
      [
        {
          name: 'Zenith Medical',
          addressText: '1200 River Road',
          lat: 40.01,
          lng: -105,
        },
      ],
    ]);
  });
});

test('granting location sorts nearest first, with no coordinates last', async () => {
  await openHospitals('undetermined');

  await pressButton(/^Show nearest first/);

  await screen.findByText('0.7 mi');
  expect(listHospitalNames()).toEqual([
    'Zenith Medical',
    'Birch Falls',
    'Alder Valley',
  ]);
});

test('searching for a door code finds nothing', async () => {
  const device = await renderApp({ account });

  await device.navigate('Search', { query: '0042' });

  expect(await screen.findByText(/^No match/)).toBeOnTheScreen();
  expect(screen.queryByText(/Zenith/)).toBeNull();
});

test('a hospital’s search result shows no door code', async () => {
  const device = await renderApp({ account });

  await device.navigate('Search', { query: 'Zenith' });

  await screen.findByRole('button', { name: /Zenith Medical/ });
  expect(screen.queryByText(/0042/)).toBeNull();
});

test('text shared after a door code was shown does not hold the code', async () => {
  const device = await openHospitalDetail();
  await pressButton('Show Ambulance bay door code');
  await screen.findByText(DOOR_CODE);
  await device.navigate('ContentDetail', { id: checklist.id });
  await pressControl('checkbox', 'Restock linen');
  await pressButton('Complete');

  await pressButton('Share');

  expect(device.controls.getCalls('linking.shareText')).toEqual([
    [expect.not.stringContaining('0042')],
  ]);
});
