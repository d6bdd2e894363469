import { sortNaturally } from './naturalSort';

test('orders numbers by value', () => {
  expect(sortNaturally(['M-10', 'M-2', 'M-1'])).toEqual(['M-1', 'M-2', 'M-10']);
});

test('ignores letter case and accents', () => {
  expect(sortNaturally(['Fall', 'Édema', 'burn'])).toEqual([
    'burn',
    'Édema',
    'Fall',
  ]);
});
