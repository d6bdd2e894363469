import { calculateDistanceMiles, formatMiles, sortHospitals } from './distance';

const HOSPITALS = [
  { name: 'Zenith', lat: 0, lng: 0 },
  { name: 'Alder', lat: null, lng: null },
  { name: 'Birch', lat: 0, lng: 2 },
];
const getSortedNames = position =>
  sortHospitals(HOSPITALS, position).map(entry => entry.hospital.name);

test('measures the great-circle distance from Nashville to Los Angeles', () => {
  expect(
    calculateDistanceMiles(
      { lat: 36.12, lng: -86.67 },
      { lat: 33.94, lng: -118.4 },
    ),
  ).toBeCloseTo(1793.6, 0);
});

test('measures across the antimeridian', () => {
  expect(
    calculateDistanceMiles({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
  ).toBeCloseTo(69.1, 0);
});

test('sorts nearest first, with hospitals without coordinates last', () => {
  expect(getSortedNames({ lat: 0, lng: 0.1 })).toEqual([
    'Zenith',
    'Birch',
    'Alder',
  ]);
});

test('sorts by name without a position', () => {
  expect(getSortedNames(null)).toEqual(['Alder', 'Birch', 'Zenith']);
});

test.each([
  [2.44, '2.4'],
  [9.96, '10'],
  [14.4, '14'],
])('formats %p miles as %p', (distanceMiles, expected) => {
  expect(formatMiles(distanceMiles)).toBe(expected);
});
