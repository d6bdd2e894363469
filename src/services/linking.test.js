import { Linking, Platform } from 'react-native';
import { linking } from './linking';

const HOSPITAL = { name: 'Mercy (North)', addressText: '12 Oak & Elm #2' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['(555) 555-0142', 'tel:5555550142'],
  ['+1 555.555.0142 ext. 12', 'tel:+15555550142,12'],
  ['555-0142 x7#', 'tel:5550142,7%23'],
])('dials %s', async (number, expectedUrl) => {
  await linking.openPhone(number);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 0, 'https://maps.apple.com/?daddr=0,-105&dirflg=d'],
  [
    'ios',
    null,
    'https://maps.apple.com/?daddr=12%20Oak%20%26%20Elm%20%232&dirflg=d',
  ],
  ['android', 0, 'geo:0,0?q=0,-105(Mercy%20North)'],
  ['android', null, 'geo:0,0?q=12%20Oak%20%26%20Elm%20%232'],
])('opens the %s map app with lat %s', async (platform, lat, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linking.openDirections({ ...HOSPITAL, lat, lng: -105 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
