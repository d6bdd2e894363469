import { parseCoordinates, setTraumaLevel } from './hospitalForm';

test.each([
  '47.6062, -122.3321',
  ' (47.6062,-122.3321) ',
  '47.6062 −122.3321',
  '47,6062; -122,3321',
  '47,6062, -122,3321',
  '47.6062° N, 122.3321° W',
])('reads the coordinates %j', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 47.6062, lng: -122.3321 });
});

test('reads an empty field as no coordinates', () => {
  expect(parseCoordinates(' ')).toEqual({ lat: null, lng: null });
});

test.each(['47.6062', '47,6', 'Main Street'])('refuses %j', text => {
  expect(parseCoordinates(text).error).toMatch(/latitude, then longitude/);
});

test('names the order when longitude is typed first', () => {
  expect(parseCoordinates('-122.33, 47.6').error).toMatch(
    /Latitude comes first/,
  );
});

test('replaces the trauma level and keeps other capabilities', () => {
  expect(setTraumaLevel(['stroke', 'trauma1'], 'trauma3')).toEqual([
    'stroke',
    'trauma3',
  ]);
});
