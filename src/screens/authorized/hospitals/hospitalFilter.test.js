import { EMPTY_FILTER, matchesFilter } from './hospitalFilter';

const listMatches = (capabilityLists, filter) =>
  capabilityLists.filter(capabilities =>
    matchesFilter({ capabilities }, { ...EMPTY_FILTER, ...filter }),
  );

test('a trauma level matches that level and higher ones', () => {
  expect(
    listMatches([['trauma1'], ['trauma2'], ['trauma3'], []], {
      traumaLevel: 2,
    }),
  ).toEqual([['trauma1'], ['trauma2']]);
});

test('several specialties must all be present', () => {
  expect(
    listMatches([['stroke'], ['stemi', 'stroke']], {
      specialties: ['stroke', 'stemi'],
    }),
  ).toEqual([['stemi', 'stroke']]);
});
